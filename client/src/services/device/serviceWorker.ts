/** A phone has the app's code installed, so it starts offline without a service worker. */
export function registerServiceWorker(): void {}

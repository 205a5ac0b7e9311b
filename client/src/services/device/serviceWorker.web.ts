/**
 * Lets the web app start offline. A new release installs in the background and runs from the next
 * page load: reloading at once could lose a form's text.
 */
export function registerServiceWorker(): void {
  async function installLatestRelease(): Promise<void> {
    try {
      const registration = await navigator.serviceWorker.register("/sw.js");
      await registration.update();
    } catch {
      // Offline, or a private window. The installed release, if any, keeps working.
    }
  }
  installLatestRelease();
  document.addEventListener("visibilitychange", installLatestRelease);
}

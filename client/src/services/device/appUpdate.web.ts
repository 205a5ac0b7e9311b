/** A reload alone would run the release that the service worker has cached. */
export async function startAppUpdate(): Promise<void> {
  const registration = await navigator.serviceWorker?.getRegistration();
  await registration?.update();
  if (registration?.installing || registration?.waiting) {
    await new Promise(resolve =>
      navigator.serviceWorker.addEventListener("controllerchange", resolve),
    );
  }
  window.location.reload();
}

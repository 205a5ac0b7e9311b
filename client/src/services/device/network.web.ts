import type { Unsubscribe } from "@/core/device";

/** NetInfo ignores `online` and `offline` events in browsers that have `navigator.connection`. */
export function subscribeToNetwork(
  _apiUrl: string,
  listener: (isConnected: boolean) => void,
): Unsubscribe {
  const controller = new AbortController();
  for (const type of ["online", "offline"]) {
    window.addEventListener(type, () => listener(navigator.onLine), { signal: controller.signal });
  }
  return () => controller.abort();
}

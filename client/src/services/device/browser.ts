import { openBrowserAsync } from "expo-web-browser";

/** Opens the in-app browser, and rejects if it cannot. */
export async function openInBrowser(url: string): Promise<void> {
  // The result is ignored: iOS reports "cancel" for a normal close.
  await openBrowserAsync(url, { enableDefaultShareMenuItem: true });
}

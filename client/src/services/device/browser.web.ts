/** Opens a new tab, and rejects if it is blocked, which expo-web-browser does not report. */
export async function openInBrowser(url: string): Promise<void> {
  // With the "noopener" feature, `open` would return null on success too.
  const tab = window.open(url, "_blank");
  if (!tab) throw new Error(`window.open was blocked for ${url}`);
  tab.opener = null;
}

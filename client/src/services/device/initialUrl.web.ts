export { getLinkingURL as getInitialURL } from "expo-linking";

// expo-linking's version does nothing on the web, where the initial URL is the page's address.
export function clearInitialURL(): void {
  setInitialPath("/");
}

export function setInitialPath(path: string): void {
  window.history.replaceState(null, "", path);
}

/** Only a link that differs in its fragment alone arrives without a page load. */
export function subscribeToURL(listener: (url: string) => void): () => void {
  const handleEvent = ({ newURL }: HashChangeEvent): void => listener(newURL);
  window.addEventListener("hashchange", handleEvent);
  return () => window.removeEventListener("hashchange", handleEvent);
}

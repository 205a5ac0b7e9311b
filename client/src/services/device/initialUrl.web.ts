export { getLinkingURL as getInitialURL } from "expo-linking";

// expo-linking's version does nothing on the web, where the initial URL is the page's address.
export function clearInitialURL(): void {
  window.history.replaceState(null, "", "/");
}

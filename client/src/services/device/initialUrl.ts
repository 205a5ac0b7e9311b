import * as Linking from "expo-linking";

// On iOS, `getLinkingURL` keeps the first universal link and ignores later ones.
let latestUrl: string | null = null;
Linking.addEventListener("url", ({ url }) => {
  latestUrl = url;
});

/** Returns the latest link, not the launch link, because one may have arrived during sign-in. */
export function getInitialURL(): string | null {
  return latestUrl ?? Linking.getLinkingURL();
}

/** Makes the next navigator start on Trips. */
export function clearInitialURL(): void {
  latestUrl = null;
  Linking.clearInitialURL();
}

/** Makes the next navigator start on `path`, which begins with a slash. */
export function setInitialPath(path: string): void {
  latestUrl = Linking.createURL("/") + path.slice(1);
}

/** Reports each link that arrives while the app runs. Returns a function that unsubscribes. */
export function subscribeToURL(listener: (url: string) => void): () => void {
  const subscription = Linking.addEventListener("url", ({ url }) => listener(url));
  return () => subscription.remove();
}

export function subscribeToUncaughtErrors(listener: (error: unknown) => Promise<void>): () => void {
  const subscription = new AbortController();
  const { signal } = subscription;
  // `error` is null for browser notices and for other origins' scripts.
  window.addEventListener("error", ({ error }) => error && listener(error), { signal });
  window.addEventListener("unhandledrejection", ({ reason }) => listener(reason), { signal });
  return () => subscription.abort();
}

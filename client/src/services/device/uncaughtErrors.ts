/** Returns the function that unsubscribes. */
export function subscribeToUncaughtErrors(listener: (error: unknown) => Promise<void>): () => void {
  // React Native's handler ends the process on a fatal error, so it runs after `listener`.
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    listener(error).finally(() => defaultHandler(error, isFatal));
  });
  return () => ErrorUtils.setGlobalHandler(defaultHandler);
}

function describeError(error: unknown): string {
  // Node reports a refused connection to a host with several addresses without a message.
  if (error instanceof AggregateError) return describeError(error.errors[0]);
  if (!(error instanceof Error)) return String(error);
  const [firstLine] = error.message.split("\n");
  return error.cause ? `${firstLine}: ${describeError(error.cause)}` : `${firstLine}`;
}

/** Ends a command with one line on standard error. */
export function exitWithError(error: unknown): never {
  console.error(describeError(error));
  process.exit(1);
}

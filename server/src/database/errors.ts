const BUSY_CODES = [
  "55P03" /* lock_timeout */,
  "57014" /* statement_timeout */,
  "40P01" /* deadlock */,
];
const UNTRUSTED_CERTIFICATE_CODES = [
  "DEPTH_ZERO_SELF_SIGNED_CERT",
  "SELF_SIGNED_CERT_IN_CHAIN",
  "UNABLE_TO_GET_ISSUER_CERT_LOCALLY",
  "UNABLE_TO_VERIFY_LEAF_SIGNATURE",
];

/** Drizzle wraps the driver's error. */
function hasCode(error: unknown, codes: string[]): boolean {
  if (!(error instanceof Error)) return false;
  return ("code" in error && codes.includes(String(error.code))) || hasCode(error.cause, codes);
}

/** True if PostgreSQL cancelled a statement that would succeed under less contention. */
export function isContentionError(error: unknown): boolean {
  return hasCode(error, BUSY_CODES);
}

export function createConnectionError(cause: unknown): Error {
  const advice = hasCode(cause, UNTRUSTED_CERTIFICATE_CODES)
    ? " (for a private certificate authority, add sslrootcert=/path/to/ca.pem to it)"
    : "";
  return new Error(`Cannot open the database at DATABASE_URL${advice}`, { cause });
}

import { hash, verify } from "@node-rs/argon2";

// Keyboards differ in whether they compose accented letters.
const UNICODE_FORM = "NFKC";

/** The library's defaults are OWASP's: argon2id with 19 MiB, two passes and one lane. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize(UNICODE_FORM));
}

export async function verifyPassword(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password.normalize(UNICODE_FORM));
  // Takes as long as a verification, so that timing does not reveal who has a password.
  await hashPassword(password);
  return false;
}

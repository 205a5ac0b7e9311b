import type { Credentials } from "@trailmuster/contract/auth";
import type { AppContext } from "../core/context";
import { limitFailures } from "../core/rateLimit";
import { findProfileByEmail } from "../profiles/repository";
import { redeemCode } from "./codes";
import { FAILURES_PER_NETWORK, PASSWORD_FAILURES_PER_ADDRESS } from "./limits";
import { redeemLink } from "./links";
import { verifyPassword } from "./passwords";
import type { Requester } from "./requester";

/** Checks a link, or a code or password under the failure limits. A correct link or code is spent. */
export function verifyCredentials(
  context: AppContext,
  { email, code, password, linkToken }: Credentials,
  requester: Requester,
): Promise<boolean> {
  // A link cannot be guessed, so no limit applies and nobody's guessing blocks it.
  if (linkToken) return redeemLink(context, email, linkToken, requester);
  return limitFailures(context, FAILURES_PER_NETWORK, requester.network, async () => {
    if (code) return redeemCode(context, email, code, requester);
    if (!password) return false;
    return limitFailures(context, PASSWORD_FAILURES_PER_ADDRESS, email, async () => {
      const profile = await findProfileByEmail(context.db, email);
      return verifyPassword(profile?.passwordHash, password);
    });
  });
}

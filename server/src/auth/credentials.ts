import type { Credentials } from "@trailmuster/contract/auth";
import type { AppContext } from "../core/context";
import { limitFailures } from "../core/rateLimit";
import { findProfileByEmail } from "../profiles/repository";
import { redeemCode } from "./codes";
import {
  CODE_FAILURES_PER_ADDRESS,
  FAILURES_PER_NETWORK,
  PASSWORD_FAILURES_PER_ADDRESS,
} from "./limits";
import { verifyPassword } from "./passwords";

/** Checks a code or a password under the failure limits. A correct code is spent. */
export function verifyCredentials(
  context: AppContext,
  { email, code, password }: Credentials,
  network: string,
): Promise<boolean> {
  return limitFailures(context, FAILURES_PER_NETWORK, network, async () => {
    if (code) {
      return limitFailures(context, CODE_FAILURES_PER_ADDRESS, email, () =>
        redeemCode(context, email, code, network),
      );
    }
    if (!password) return false;
    return limitFailures(context, PASSWORD_FAILURES_PER_ADDRESS, email, async () => {
      const profile = await findProfileByEmail(context.db, email);
      return verifyPassword(profile?.passwordHash, password);
    });
  });
}

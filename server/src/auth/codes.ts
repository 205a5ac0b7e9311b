import { randomInt } from "node:crypto";
import {
  CODE_RESEND_INTERVAL_MS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_VALIDITY_MINUTES,
} from "@trailmuster/contract/auth";
import { MINUTE_MS } from "@trailmuster/contract/durations";
import { ApiError } from "@trailmuster/contract/errors";
import type { AppContext } from "../core/context";
import { hashText } from "../core/hash";
import { consumeLimit, refundLimit } from "../core/rateLimit";
import { toInstant } from "../database/columns";
import { deliverCode } from "./codeDelivery";
import {
  consumeAttempt,
  deleteCodesCreatedBefore,
  deleteMatchingCode,
  hasUsableCode,
  upsertCode,
} from "./codeRepository";
import { UNUSED_CODES_PER_ADDRESS, UNUSED_CODES_PER_NETWORK } from "./limits";
import type { SignInCodeRow } from "./models";

const ATTEMPTS_PER_CODE = 5;

function hashCode(email: string, code: string): Pick<SignInCodeRow, "emailHash" | "codeHash"> {
  return { emailHash: hashText(email), codeHash: hashText(`${email} ${code}`) };
}

function getExpiryCutoff({ clock }: AppContext): string {
  return toInstant(clock.now() - SIGN_IN_CODE_VALIDITY_MINUTES * MINUTE_MS);
}

async function refundCodeLimits(
  context: AppContext,
  email: string,
  network: string,
): Promise<void> {
  await refundLimit(context, UNUSED_CODES_PER_NETWORK, network);
  await refundLimit(context, UNUSED_CODES_PER_ADDRESS, email);
}

/** It never reads `profiles`, so neither its answer nor its timing reveals who has an account. */
export async function sendCode(context: AppContext, email: string, network: string): Promise<void> {
  const { db, clock, logger } = context;
  const resendCutoff = toInstant(clock.now() - CODE_RESEND_INTERVAL_MS);
  if (await hasUsableCode(db, hashText(email), resendCutoff)) return;
  await consumeLimit(context, UNUSED_CODES_PER_NETWORK, network);
  await consumeLimit(context, UNUSED_CODES_PER_ADDRESS, email);

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, "0");
  const row = {
    ...hashCode(email, code),
    remainingAttempts: ATTEMPTS_PER_CODE,
    createdAt: toInstant(clock.now()),
  };
  const isStored = await upsertCode(db, row, resendCutoff);
  if (!isStored) return refundCodeLimits(context, email, network);

  try {
    await deliverCode(context, email, code);
  } catch (error) {
    logger.error({ err: error }, "sign-in code delivery failed");
    // Otherwise the resend interval would answer the app's retry with 204 and no mail.
    await deleteMatchingCode(db, row);
    await refundCodeLimits(context, email, network);
    throw new ApiError(
      503,
      "mail_unavailable",
      "We couldn't send the code. Check the address and try again.",
    );
  }
}

/** Returns true, once, if `code` is the address's current code. */
export async function redeemCode(
  context: AppContext,
  email: string,
  code: string,
  network: string,
): Promise<boolean> {
  const hashes = hashCode(email, code);
  const isRedeemed =
    (await consumeAttempt(context.db, hashes.emailHash, getExpiryCutoff(context))) &&
    (await deleteMatchingCode(context.db, hashes));
  if (isRedeemed) await refundCodeLimits(context, email, network);
  return isRedeemed;
}

export function deleteExpiredCodes(context: AppContext): Promise<void> {
  return deleteCodesCreatedBefore(context.db, getExpiryCutoff(context));
}

import { randomInt } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import {
  CODE_RESEND_INTERVAL_MS,
  type CodeRequest,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_VALIDITY_MINUTES,
} from "@trailmuster/contract/auth";
import { MINUTE_MS } from "@trailmuster/contract/durations";
import { ApiError } from "@trailmuster/contract/errors";
import type { AppContext } from "../core/context";
import { hashText } from "../core/hash";
import { consumeLimit, limitFailures } from "../core/rateLimit";
import { toInstant } from "../database/columns";
import { MAIL_TIMEOUTS } from "../gateways/mailer";
import { toDisplayedEmail, toStoredEmail } from "../profiles/email";
import { deliverCode } from "./codeDelivery";
import {
  consumeAttempt,
  deleteCodesCreatedBefore,
  deleteMatchingCode,
  findCode,
  hasUsableCode,
  markCodeDelivered,
  markCodeRedeemed,
  upsertCode,
} from "./codeRepository";
import {
  CODE_FAILURES_PER_ADDRESS,
  refundCodeLimits,
  UNUSED_CODES_PER_ADDRESS,
  UNUSED_CODES_PER_NETWORK,
} from "./limits";
import { deleteUnredeemedLinks } from "./linkRepository";
import { createLink } from "./links";
import type { SignInCodeRow } from "./models";
import type { Requester } from "./requester";

const ATTEMPTS_PER_CODE = 5;
const DELIVERY_POLL_INTERVAL_MS = 250;

function hashCode(email: string, code: string): Pick<SignInCodeRow, "emailHash" | "codeHash"> {
  return { emailHash: hashText(email), codeHash: hashText(`${email} ${code}`) };
}

function getExpiryCutoff({ clock }: AppContext): string {
  return toInstant(clock.now() - SIGN_IN_CODE_VALIDITY_MINUTES * MINUTE_MS);
}

function createDeliveryError(): ApiError {
  return new ApiError(
    503,
    "mail_unavailable",
    "We couldn't send the code. Check the address and try again.",
  );
}

/** Gives a repeated request the outcome of the first, which another process may be serving. */
async function waitForDelivery({ db }: AppContext, email: string): Promise<void> {
  const deadlineMs = performance.now() + MAIL_TIMEOUTS.interactiveMs;
  while (true) {
    const row = await findCode(db, hashText(email));
    if (row?.isDelivered) return;
    if (!row || performance.now() > deadlineMs) throw createDeliveryError();
    await sleep(DELIVERY_POLL_INTERVAL_MS);
  }
}

/** It never reads `profiles`, so neither its answer nor its timing reveals who has an account. */
export async function sendCode(
  context: AppContext,
  request: CodeRequest,
  network: string,
): Promise<void> {
  const { db, clock, logger } = context;
  const email = toStoredEmail(request.email);
  const resendCutoff = toInstant(clock.now() - CODE_RESEND_INTERVAL_MS);
  if (await hasUsableCode(db, hashText(email), resendCutoff))
    return waitForDelivery(context, email);
  await consumeLimit(context, UNUSED_CODES_PER_NETWORK, network);
  await consumeLimit(context, UNUSED_CODES_PER_ADDRESS, email);

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, "0");
  const row = {
    ...hashCode(email, code),
    remainingAttempts: ATTEMPTS_PER_CODE,
    isDelivered: false,
    redeemerHash: null,
    createdAt: toInstant(clock.now()),
  };
  if (!(await upsertCode(db, row, resendCutoff))) {
    await refundCodeLimits(context, email, network);
    return waitForDelivery(context, email);
  }

  try {
    const linkUrl = await createLink(context, email, request.path);
    await deliverCode(context, toDisplayedEmail(email), code, linkUrl);
  } catch (error) {
    logger.error({ err: error }, "sign-in code delivery failed");
    // Otherwise the resend interval would stop the app's retry from mailing a code.
    await deleteMatchingCode(db, row);
    await refundCodeLimits(context, email, network);
    throw createDeliveryError();
  }
  await markCodeDelivered(db, row);
}

/** Returns true, to one requester only, if `code` is the address's current code. */
export async function redeemCode(
  context: AppContext,
  email: string,
  code: string,
  { network, redeemerHash }: Requester,
): Promise<boolean> {
  const { db } = context;
  const hashes = { ...hashCode(email, code), redeemerHash };
  const liveCode = await consumeAttempt(db, hashes, getExpiryCutoff(context));
  // A guess that cannot succeed does not count against the address.
  if (!liveCode) return false;
  const isRedeemed = await limitFailures(context, CODE_FAILURES_PER_ADDRESS, email, () =>
    markCodeRedeemed(db, hashes),
  );
  if (isRedeemed && liveCode.redeemerHash === null) {
    await deleteUnredeemedLinks(db, hashes.emailHash);
    await refundCodeLimits(context, email, network);
  }
  return isRedeemed;
}

export function deleteExpiredCodes(context: AppContext): Promise<void> {
  return deleteCodesCreatedBefore(context.db, getExpiryCutoff(context));
}

import { HOUR_MS } from "@trailmuster/contract/durations";
import {
  ApiError,
  createInvalidInputError,
  createNotFoundError,
} from "@trailmuster/contract/errors";
import type { Member } from "@trailmuster/contract/members";
import type { MessageReport } from "@trailmuster/contract/moderation";
import type { Profile } from "@trailmuster/contract/profiles";
import type { MessageRow } from "../chat/models";
import { requireMessage } from "../chat/service";
import type { Caller } from "../core/caller";
import type { AppContext } from "../core/context";
import { hashText } from "../core/hash";
import { consumeLimit, type RateLimit, refundLimit } from "../core/rateLimit";
import { getSupportEmail } from "../core/settings";
import { toInstant } from "../database/columns";
import type { Mail } from "../gateways/mailer";
import { renderMail } from "../mail/layout";
import { findMember } from "../members/repository";
import { deleteBlock, insertBlock } from "../profiles/blockRepository";
import { findProfile } from "../profiles/repository";
import { getProfile } from "../profiles/service";
import { writeAccount } from "../profiles/writeAccount";
import { requireTripAccess } from "../tripCore/access";
import { hasReport, hasSharedTrip, upsertReport } from "./repository";

const REPORTS_PER_USER: RateLimit = {
  name: "reports_per_user",
  maxCount: 30,
  windowMs: HOUR_MS,
  message: "You have sent a lot of reports.",
};

function describeReportedText(message: MessageRow, seenText: string | undefined): string {
  if (!message.deleted) return `Message: ${message.text}`;
  if (seenText) return `Message, since deleted, as the reporter's device quotes it: ${seenText}`;
  throw new ApiError(
    410,
    "message_deleted",
    "That message was deleted, so there was nothing to report. You can still block its sender.",
  );
}

async function buildReportMail(
  context: AppContext,
  reporterId: string,
  { message, sender }: { message: MessageRow; sender: Member | undefined },
  { reason, seenText }: MessageReport,
): Promise<Mail> {
  const reporter = await getProfile(context, reporterId);
  return {
    to: getSupportEmail(context.settings),
    subject: "A Trailmuster message was reported",
    ...renderMail({
      heading: "A message was reported",
      paragraphs: [
        describeReportedText(message, seenText),
        `Sent by: ${sender?.displayName} (user ${sender?.userId})`,
        `Reported by: ${reporter.displayName} (${reporter.email})`,
        `Reason: ${reason || "none given"}`,
      ],
      footer: `Message ${message.id} in trip ${message.tripId}, sent ${toInstant(message.createdStamp)}.`,
    }),
  };
}

export async function reportMessage(
  context: AppContext,
  caller: Caller,
  report: MessageReport,
): Promise<void> {
  const { tripId, messageId, reason = "" } = report;
  await requireTripAccess(context.db, tripId, caller.userId);
  const message = await requireMessage(context.db, tripId, messageId);
  const requestHash = hashText(`${caller.idempotency?.key ?? ""} ${reason}`);
  const row = { reporterId: caller.userId, messageId, requestHash };
  if (await hasReport(context.db, row)) return;
  const sender = await findMember(context.db, tripId, message.senderId);
  const mail = await buildReportMail(context, caller.userId, { message, sender }, report);
  await consumeLimit(context, REPORTS_PER_USER, caller.userId);

  // The report is recorded after the mail is sent, so that a failed send can be retried.
  try {
    await context.mailer.send(mail);
  } catch (error) {
    context.logger.error({ err: error }, "message report delivery failed");
    await refundLimit(context, REPORTS_PER_USER, caller.userId);
    throw new ApiError(503, "mail_unavailable", "We couldn't send your report. Please try again.");
  }
  await writeAccount(context, caller, async ({ tx }) => {
    const senderProfile = sender?.userId ? await findProfile(tx, sender.userId) : undefined;
    const createdAt = toInstant(context.clock.now());
    await upsertReport(tx, { ...row, senderUserId: senderProfile?.id ?? null, reason, createdAt });
  });
}

export async function blockUser(
  context: AppContext,
  caller: Caller,
  blockedUserId: string,
): Promise<Profile> {
  const { userId } = caller;
  if (blockedUserId === userId) throw createInvalidInputError("You can't block yourself.");
  await writeAccount(context, caller, async ({ tx }) => {
    // The answer holds the blocked user's name, which a stranger must not learn from an id.
    const isKnown =
      (await hasSharedTrip(tx, userId, blockedUserId)) && (await findProfile(tx, blockedUserId));
    if (!isKnown) throw createNotFoundError("That person couldn't be found.");
    await insertBlock(tx, { userId, blockedUserId });
  });
  return getProfile(context, userId);
}

export async function unblockUser(
  context: AppContext,
  caller: Caller,
  blockedUserId: string,
): Promise<Profile> {
  const { userId } = caller;
  await writeAccount(context, caller, ({ tx }) => deleteBlock(tx, { userId, blockedUserId }));
  return getProfile(context, userId);
}

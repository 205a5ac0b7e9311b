import { randomUUID } from "node:crypto";
import {
  createForbiddenError,
  createIdConflictError,
  createNotFoundError,
} from "@trailmuster/contract/errors";
import {
  applyReaction,
  buildQuote,
  type Message,
  type NewMessage,
  type Reaction,
} from "@trailmuster/contract/messages";
import { appendActivity } from "../activity/repository";
import type { Caller } from "../core/caller";
import type { AppContext } from "../core/context";
import type { Executor } from "../database/connection";
import { assertNotRefused } from "../idempotency/service";
import { assertOrganizer, requireTripAccess } from "../tripCore/access";
import type { LockedTrip } from "../tripCore/tripTransaction";
import { type Stamped, writeTrip, writeTripWithoutResult } from "../tripCore/writeTrip";
import { type MessageRow, toMessage } from "./models";
import { findPinnedMessageId, savePinnedMessage } from "./pins/repository";
import {
  clearQuotes,
  filterJoinedIds,
  findMessage,
  findMessagePage,
  findMessagesWithReactionBy,
  findReplyIds,
  insertMessage,
  markMessagesDeleted,
  saveReactions,
} from "./repository";

export async function requireMessage(
  executor: Executor,
  tripId: string,
  messageId: string,
): Promise<MessageRow> {
  const row = await findMessage(executor, tripId, messageId);
  if (!row) throw createNotFoundError("That message couldn't be found.");
  return row;
}

export async function listMessages(
  { db }: AppContext,
  caller: Caller,
  tripId: string,
  beforeId: string | undefined,
): Promise<Message[]> {
  await requireTripAccess(db, tripId, caller.userId);
  const cursor = beforeId ? await requireMessage(db, tripId, beforeId) : undefined;
  const rows = await findMessagePage(db, tripId, cursor?.createdStamp ?? Number.MAX_SAFE_INTEGER);
  return rows.map(toMessage);
}

export function sendMessage(
  context: AppContext,
  caller: Caller,
  tripId: string,
  input: NewMessage,
): Promise<Stamped<Message>> {
  const { id = randomUUID(), text, writtenAt, replyToId = null, mentionsEveryone = false } = input;
  return writeTrip(context, caller, tripId, {
    recordIds: [id],
    async apply(write) {
      const { tx, actor, takeStamp, discardStamps } = write;
      const quotedRow = replyToId ? await requireMessage(tx, tripId, replyToId) : undefined;
      // Someone may have left since an offline device mentioned them.
      const mentionIds = await filterJoinedIds(write, input.mentionIds ?? []);
      const previous = write.getLatestStamp();
      const stamp = takeStamp();
      const row = {
        id,
        tripId,
        senderId: actor.memberId,
        text,
        writtenAt: writtenAt ?? null,
        createdStamp: stamp,
        stamp,
        deleted: false,
        replyToId,
        quote: quotedRow ? buildQuote(toMessage(quotedRow)) : null,
        mentionIds,
        mentionsEveryone,
        reactions: {},
      };
      const insertion = await insertMessage(tx, row, caller.userId);
      if (insertion) {
        // A delayed frame has no Idempotency-Key, so its id finds the refusal of its HTTP retry.
        assertNotRefused(insertion);
        // Checked only for a new row, so that a repeat still succeeds after a hand-over.
        if (mentionsEveryone) assertOrganizer(actor, "Only the organizer can mention everyone.");
        const message = toMessage(row);
        write.announceMessage({ type: "message.new", message, stamp, previous });
        return message;
      }
      discardStamps();
      const existingRow = await findMessage(tx, tripId, id);
      if (existingRow?.senderId !== actor.memberId) throw createIdConflictError();
      return toMessage(existingRow);
    },
    replay: async ({ tx }, [firstId = id]) => toMessage(await requireMessage(tx, tripId, firstId)),
  });
}

/** Deletes the messages, and the copies of their text in quotes and in the pin. */
export async function eraseMessages(trip: LockedTrip, messageIds: string[]): Promise<void> {
  await markMessagesDeleted(trip, messageIds);
  await clearQuotes(trip, await findReplyIds(trip, messageIds));
  const pinnedId = await findPinnedMessageId(trip);
  if (pinnedId && messageIds.includes(pinnedId)) await savePinnedMessage(trip, null);
}

export async function eraseReactions(trip: LockedTrip, memberId: string): Promise<void> {
  for (const { id, reactions } of await findMessagesWithReactionBy(trip, memberId)) {
    const remaining = Object.keys(reactions).reduce(
      (current, reaction) => applyReaction(current, { reaction, memberId, isAdded: false }),
      reactions,
    );
    await saveReactions(trip, id, remaining);
  }
}

export function deleteMessage(
  context: AppContext,
  caller: Caller,
  tripId: string,
  messageId: string,
): Promise<Stamped<undefined>> {
  return writeTripWithoutResult(context, caller, tripId, async write => {
    const row = await requireMessage(write.tx, tripId, messageId);
    if (row.senderId !== write.actor.memberId) {
      throw createForbiddenError("You can only delete your own messages.");
    }
    if (!row.deleted) await eraseMessages(write, [messageId]);
  });
}

export function setReaction(
  context: AppContext,
  caller: Caller,
  { tripId, messageId, reaction }: { tripId: string; messageId: string; reaction: Reaction },
  isAdded: boolean,
): Promise<Stamped<undefined>> {
  return writeTripWithoutResult(context, caller, tripId, async write => {
    const row = await requireMessage(write.tx, tripId, messageId);
    if (row.deleted) return;
    const { memberId } = write.actor;
    const reactions = applyReaction(row.reactions, { reaction, memberId, isAdded });
    if (reactions !== row.reactions) await saveReactions(write, messageId, reactions);
  });
}

export function pinMessage(
  context: AppContext,
  caller: Caller,
  tripId: string,
  messageId: string,
): Promise<Stamped<undefined>> {
  return writeTripWithoutResult(context, caller, tripId, async write => {
    const { id, senderId, text, deleted } = await requireMessage(write.tx, tripId, messageId);
    if (deleted) throw createNotFoundError("That message was deleted.");
    if ((await findPinnedMessageId(write)) === id) return;
    await savePinnedMessage(write, { id, senderId, text });
    await appendActivity(write, write.actor.memberId, { type: "message.pinned" });
  });
}

/** Leaves the pin alone if another message has taken it since. */
export function unpinMessage(
  context: AppContext,
  caller: Caller,
  tripId: string,
  messageId: string,
): Promise<Stamped<undefined>> {
  return writeTripWithoutResult(context, caller, tripId, async write => {
    await requireMessage(write.tx, tripId, messageId);
    if ((await findPinnedMessageId(write)) !== messageId) return;
    await savePinnedMessage(write, null);
    await appendActivity(write, write.actor.memberId, { type: "message.unpinned" });
  });
}

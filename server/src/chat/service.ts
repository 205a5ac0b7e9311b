import { randomUUID } from "node:crypto";
import {
  createForbiddenError,
  createIdConflictError,
  createNotFoundError,
} from "@trailmuster/contract/errors";
import type { Message, NewMessage } from "@trailmuster/contract/messages";
import type { Caller } from "../core/caller";
import type { AppContext } from "../core/context";
import type { Executor } from "../database/connection";
import { requireTripAccess } from "../tripCore/access";
import { type Stamped, writeTrip, writeTripWithoutResult } from "../tripCore/writeTrip";
import { type MessageRow, toMessage } from "./models";
import { findMessage, findMessagePage, insertMessage, markMessagesDeleted } from "./repository";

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
  { id = randomUUID(), text, writtenAt }: NewMessage,
): Promise<Stamped<Message>> {
  return writeTrip(context, caller, tripId, {
    recordIds: [id],
    async apply({ tx, actor, takeStamp, discardStamps }) {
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
      };
      if (await insertMessage(tx, row)) return toMessage(row);
      discardStamps();
      const existingRow = await findMessage(tx, tripId, id);
      if (existingRow?.senderId !== actor.memberId) throw createIdConflictError();
      return toMessage(existingRow);
    },
    replay: async ({ tx }, [firstId = id]) => toMessage(await requireMessage(tx, tripId, firstId)),
  });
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
    if (!row.deleted) await markMessagesDeleted(write, [messageId]);
  });
}

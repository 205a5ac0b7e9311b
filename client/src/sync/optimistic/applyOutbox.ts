// A change's event can arrive before its reply, so applying a change to a snapshot that already
// includes it must alter nothing.
import { resolveEntryWindow } from "@trailmuster/contract/lotteryEntries";
import type { Profile } from "@trailmuster/contract/profiles";
import type { TripChange } from "../changes";
import { isOptimistic, type Submission } from "../outbox/submission";
import type { SavedPermits } from "../permits/savedPermits";
import { putRecord } from "../trips/collections";
import { buildEmptySnapshot, type TripSnapshot } from "../trips/snapshot";
import { applyGearChange } from "./applyGearChange";

type ChangeOf<Type extends TripChange["type"]> = Extract<TripChange, { type: Type }>;

export interface OptimisticInputs {
  profile: Pick<Profile, "id" | "displayName" | "avatarUrl">;
  permits: SavedPermits;
}

interface ChangeContext extends OptimisticInputs {
  /** The device's time of the change, which stands for the server's. */
  changedAt: string;
  isAccepted: boolean;
}

function createTrip(
  { tripId, fields }: ChangeOf<"trip.create">,
  { profile, changedAt }: ChangeContext,
): TripSnapshot {
  const { id: userId, displayName, avatarUrl } = profile;
  const snapshot = buildEmptySnapshot({
    ...fields,
    id: tripId,
    organizerId: userId,
    createdAt: changedAt,
    updatedAt: changedAt,
    deleted: false,
  });
  return putRecord(snapshot, "members", {
    id: tripId,
    tripId,
    userId,
    role: "organizer",
    status: "joined",
    joinedAt: changedAt,
    inviteId: null,
    displayName,
    avatarUrl,
  });
}

function sendMessage(
  snapshot: TripSnapshot,
  { tripId, messageId: id, text, writtenAt }: ChangeOf<"message.send">,
  { profile, isAccepted }: ChangeContext,
): TripSnapshot {
  if (snapshot.messages.some(message => message.id === id)) return snapshot;
  const state = isAccepted ? "sent" : "queued";
  return {
    ...snapshot,
    messages: [
      ...snapshot.messages,
      { id, tripId, senderId: profile.id, text, sentAt: writtenAt, writtenAt, state },
    ],
  };
}

function deleteMessage(snapshot: TripSnapshot, messageId: string): TripSnapshot {
  return {
    ...snapshot,
    messages: snapshot.messages.map(message =>
      message.id === messageId ? { ...message, text: "", state: "deleted" } : message,
    ),
  };
}

function isLinked(snapshot: TripSnapshot, permitId: string): boolean {
  return snapshot.permits.some(link => link.permitId === permitId);
}

function linkPermit(
  snapshot: TripSnapshot,
  { tripId, permitId, permitName }: ChangeOf<"permit.link">,
  addedBy: string,
): TripSnapshot {
  if (isLinked(snapshot, permitId)) return snapshot;
  return putRecord(snapshot, "permits", { tripId, permitId, permitName, addedBy, deleted: false });
}

function unlinkPermit(snapshot: TripSnapshot, permitId: string): TripSnapshot {
  return {
    ...snapshot,
    permits: snapshot.permits.filter(link => link.permitId !== permitId),
    entries: snapshot.entries.filter(entry => entry.permitId !== permitId),
  };
}

function saveEntry(
  snapshot: TripSnapshot,
  { tripId, permitId, fields }: ChangeOf<"entry.save">,
  { profile: { id: userId }, permits, changedAt }: ChangeContext,
): TripSnapshot {
  const previous = snapshot.entries.find(
    entry => entry.permitId === permitId && entry.userId === userId,
  );
  const windows = permits.get(permitId)?.windows ?? [];
  return putRecord(snapshot, "entries", {
    ...fields,
    tripId,
    permitId,
    userId,
    windowOpensAt: resolveEntryWindow(fields.status, previous, windows, Date.parse(changedAt)),
    updatedAt: changedAt,
    deleted: false,
  });
}

function deleteEntry(snapshot: TripSnapshot, permitId: string, userId: string): TripSnapshot {
  const entries = snapshot.entries.filter(
    entry => entry.permitId !== permitId || entry.userId !== userId,
  );
  return { ...snapshot, entries };
}

function applyChange(
  snapshot: TripSnapshot | undefined,
  change: TripChange,
  context: ChangeContext,
): TripSnapshot | undefined {
  if (change.type === "trip.create") return snapshot ?? createTrip(change, context);
  if (!snapshot) return undefined;
  const userId = context.profile.id;
  switch (change.type) {
    case "trip.edit":
      return { ...snapshot, trip: { ...snapshot.trip, ...change.patch } };
    case "message.send":
      return sendMessage(snapshot, change, context);
    case "message.delete":
      return deleteMessage(snapshot, change.messageId);
    case "permit.link":
      return linkPermit(snapshot, change, userId);
    case "permit.unlink":
      return unlinkPermit(snapshot, change.permitId);
    case "entry.save":
      return saveEntry(snapshot, change, context);
    case "entry.delete":
      return deleteEntry(snapshot, change.permitId, userId);
    default:
      return applyGearChange(snapshot, change, userId);
  }
}

/** Returns the trip as the user sees it: `confirmed` with the trip's `outbox` entries on top. */
export function applyOutbox(
  tripId: string,
  confirmed: TripSnapshot | undefined,
  outbox: readonly Submission[],
  inputs: OptimisticInputs,
): TripSnapshot | undefined {
  return outbox
    .filter(entry => isOptimistic(entry, confirmed?.stamp ?? 0))
    .reduce((snapshot, { change, createdAt, state }) => {
      if (!("tripId" in change) || change.tripId !== tripId) return snapshot;
      const changedAt = new Date(createdAt).toISOString();
      return applyChange(snapshot, change, {
        ...inputs,
        changedAt,
        isAccepted: state.status === "accepted",
      });
    }, confirmed);
}

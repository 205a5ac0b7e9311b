import type { TripChanges, TripEvent } from "@trailmuster/contract/events";
import { COUNT_LIMITS } from "@trailmuster/contract/limits";
import type { Message } from "@trailmuster/contract/messages";
import { putRecord } from "./collections";
import { buildEmptySnapshot, type TripSnapshot } from "./snapshot";

function putMessage(snapshot: TripSnapshot, message: Message, stamp: number): TripSnapshot {
  const [oldest] = snapshot.messages;
  // Inserting a message that precedes the loaded ones would hide the messages in between.
  const isOutsideWindow = snapshot.hasOlderMessages && oldest && message.sentAt < oldest.sentAt;
  return isOutsideWindow
    ? { ...snapshot, olderMessagesStamp: stamp }
    : putRecord(snapshot, "messages", message);
}

function putEventRecord(snapshot: TripSnapshot, event: TripEvent): TripSnapshot {
  switch (event.type) {
    case "trip.changed":
      return { ...snapshot, trip: event.trip };
    case "member.changed":
      return putRecord(snapshot, "members", event.member);
    case "invite.changed":
      return putRecord(snapshot, "invites", event.invite);
    case "gear.changed":
      return putRecord(snapshot, "gear", event.item);
    case "message.new":
    case "message.deleted":
      return putMessage(snapshot, event.message, event.stamp);
    case "permit.changed":
      return putRecord(snapshot, "permits", event.permit);
    case "entry.changed":
      return putRecord(snapshot, "entries", event.entry);
  }
}

/** Applies `events` up to the first gap. An event at or below the snapshot's stamp is ignored. */
export function reduceEvents(
  initial: TripSnapshot,
  events: readonly TripEvent[],
): { snapshot: TripSnapshot; hasGap: boolean } {
  let snapshot = initial;
  for (const event of events) {
    if (event.stamp <= snapshot.stamp) continue;
    if (event.previous > snapshot.stamp) return { snapshot, hasGap: true };
    snapshot = { ...putEventRecord(snapshot, event), stamp: event.stamp };
  }
  return { snapshot, hasGap: false };
}

/** Applies a page of `changes` that was requested with a `since` at or below the snapshot's stamp. */
export function reduceChanges(initial: TripSnapshot, { events, stamp }: TripChanges): TripSnapshot {
  const { snapshot } = reduceEvents(initial, events);
  return stamp > snapshot.stamp ? { ...snapshot, stamp } : snapshot;
}

function isFullPage(messages: readonly Message[]): boolean {
  return messages.length >= COUNT_LIMITS.messagesPerPage;
}

/** Builds a snapshot from the `changes` of a request without `since`. */
export function buildSnapshot({ events, stamp }: TripChanges): TripSnapshot {
  const tripEvent = events.find(event => event.type === "trip.changed");
  if (!tripEvent) throw new Error("A whole-trip response has no trip.changed event");
  const snapshot = events.reduce(putEventRecord, buildEmptySnapshot(tripEvent.trip));
  return { ...snapshot, stamp, hasOlderMessages: isFullPage(snapshot.messages) };
}

export function prependMessages(snapshot: TripSnapshot, page: readonly Message[]): TripSnapshot {
  return {
    ...snapshot,
    messages: [...page, ...snapshot.messages],
    hasOlderMessages: isFullPage(page),
  };
}

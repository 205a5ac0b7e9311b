import type { EntryFields } from "@trailmuster/contract/entries";
import type { GearClaim, GearFields, GearPatch, GearUnclaim } from "@trailmuster/contract/gear";
import type { TripFields, TripPatch } from "@trailmuster/contract/trips";

export type TripChange = { tripId: string } & (
  | { type: "trip.create"; fields: TripFields }
  | { type: "trip.edit"; patch: TripPatch }
  | { type: "gear.add"; items: (GearFields & { id: string })[] }
  | { type: "gear.edit"; itemId: string; patch: GearPatch }
  | { type: "gear.claim"; itemId: string; claim: GearClaim }
  | { type: "gear.unclaim"; itemId: string; unclaim: GearUnclaim }
  | { type: "gear.delete"; itemId: string }
  | { type: "message.send"; messageId: string; text: string; writtenAt: string }
  | { type: "message.delete"; messageId: string }
  | { type: "permit.link"; permitId: string; permitName: string }
  | { type: "permit.unlink"; permitId: string }
  | { type: "entry.save"; permitId: string; fields: EntryFields }
  | { type: "entry.delete"; permitId: string }
);

export type WatchChange = { permitId: string } & (
  | { type: "watch.add" }
  | { type: "watch.edit"; notify: boolean }
  | { type: "watch.remove" }
);

/** A user action that the outbox stores and replays. Its shape is part of the storage format. */
export type Change = TripChange | WatchChange;

// What screens read: confirmed state with the outbox applied on top.

import type { Collections } from "@trailmuster/contract/kinds";
import type { Actor } from "@trailmuster/contract/members";
import type { Trip } from "@trailmuster/contract/trips";
import type { WatchItem } from "@trailmuster/contract/watch";
import type { TripSnapshot } from "./trips/snapshot";

/**
 * Each collection, and each record in it, keeps its identity until it changes. `members` includes
 * those who left. `messages` includes deleted ones, without their text, and ends with the queued.
 */
export interface TripView extends Collections, Pick<TripSnapshot, "trip" | "hasOlder"> {
  /** The signed-in user, as a member of this trip. */
  actor: Actor;
  /** The ids of the records with a change that is waiting for a connection. */
  pendingIds: ReadonlySet<string>;
}

export interface TripListItem {
  /** Its `notes` are only in the `TripView`. */
  trip: Trip;
  memberCount: number;
  permitIds: string[];
  unreadCount: number;
  isPending: boolean;
}

export type TripStatus =
  /** `progress` is from 0 to 1, once a trip has proved larger than one page. */
  | { status: "loading"; progress?: number }
  | { status: "unavailable"; message: string }
  | { status: "ready"; view: TripView };

export type WatchlistItem = WatchItem & { isPending: boolean };

export interface SyncStatus {
  /** False while the server is unreachable or slow. */
  isOnline: boolean;
  isUpdateRequired: boolean;
  /** When the saved data was last known to be current, in epoch milliseconds. */
  savedAt: number | null;
  /** Changes that are waiting for a connection, or have not been answered promptly. */
  pendingCount: number;
  refusedCount: number;
}

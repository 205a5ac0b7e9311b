// What screens read: confirmed state with the outbox applied on top.

import type { GearItem } from "@trailmuster/contract/gear";
import type { InviteSummary } from "@trailmuster/contract/invites";
import type { LotteryEntry } from "@trailmuster/contract/lotteryEntries";
import type { Member } from "@trailmuster/contract/members";
import type { Message } from "@trailmuster/contract/messages";
import type { TripPermit } from "@trailmuster/contract/tripPermits";
import type { Trip } from "@trailmuster/contract/trips";
import type { WatchItem } from "@trailmuster/contract/watch";

/** Each array, and each record in it, keeps its identity until it changes. */
export interface TripView {
  trip: Trip;
  /** Every status, including `left`, so that old messages keep their sender's name. */
  members: Member[];
  invites: InviteSummary[];
  /** In creation order. */
  gear: GearItem[];
  /** Oldest first, with `queued` messages last. Deleted ones remain, without their text. */
  messages: Message[];
  hasOlderMessages: boolean;
  permits: TripPermit[];
  entries: LotteryEntry[];
  /** Trip, gear item and permit ids with a change that is waiting for a connection. */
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
  | { status: "loading" }
  | { status: "unavailable"; message: string }
  | { status: "ready"; view: TripView };

export type WatchlistItem = WatchItem & { isPending: boolean };

export interface SyncStatus {
  /** False while the server is unreachable or slow. */
  isOnline: boolean;
  /** When the saved data was last known to be current, in epoch milliseconds. */
  savedAt: number | null;
  /** Changes that are waiting for a connection, or have not been answered promptly. */
  pendingCount: number;
  refusedCount: number;
}

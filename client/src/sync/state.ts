import type { SnapshotPage } from "@trailmuster/contract/events";
import type { Profile } from "@trailmuster/contract/profiles";
import type { WatchItem } from "@trailmuster/contract/watch";
import { atom, type createStore, type PrimitiveAtom } from "jotai/vanilla";
import type { Submission } from "./outbox/submission";
import type { UnreadableSubmission } from "./outbox/unreadable";
import type { SavedPermits } from "./permits/savedPermits";
import type { DeviceReadMark } from "./trips/deviceReadMark";
import type { Draft } from "./trips/drafts";
import type { LostTrip } from "./trips/lostTrips";
import type { TripSnapshot } from "./trips/snapshot";
import type { TripIndex } from "./trips/tripIndex";

export type Store = ReturnType<typeof createStore>;

export type SyncNotice =
  | { kind: "refused"; reason: string }
  | { kind: "tripRestored"; tripName: string }
  | { kind: "changeTooLarge" }
  | { kind: "changeNotSaved" | "changeNotDiscarded" | "changeUnreadable" | "cacheNotSaved" };

type ByTripId<Value> = PrimitiveAtom<Readonly<Record<string, Value>>>;

/** Everything that the device holds in memory for the signed-in user. */
export interface SyncState {
  profile: PrimitiveAtom<Profile>;
  /** Rises when the server reports that the account's data changed elsewhere. */
  accountChangeCount: PrimitiveAtom<number>;
  connection: PrimitiveAtom<"connecting" | "online" | "offline">;
  /** True while the server turns this version of the app away. */
  isUpdateRequired: PrimitiveAtom<boolean>;
  slowRequestCount: PrimitiveAtom<number>;
  /** Device time of the last refresh that brought every saved trip up to date. */
  refreshedAt: PrimitiveAtom<number | null>;
  /** Set for the UI, which clears it once displayed. */
  notice: PrimitiveAtom<SyncNotice | null>;
  hasReportedCacheFailure: PrimitiveAtom<boolean>;
  /** In sending order. */
  outbox: PrimitiveAtom<readonly Submission[]>;
  unreadableSubmissions: PrimitiveAtom<readonly UnreadableSubmission[]>;
  /** Submissions too new to be marked as waiting while the device is online. */
  recentSubmissionIds: PrimitiveAtom<readonly string[]>;
  tripIndex: PrimitiveAtom<TripIndex>;
  /** Only the trips that were needed since launch. */
  snapshots: ByTripId<TripSnapshot>;
  /** The pages of each whole fetch that has not finished. */
  fetchedPages: ByTripId<readonly SnapshotPage[]>;
  /** Why each dropped trip is unavailable. */
  accessErrors: ByTripId<string>;
  lostTrips: ByTripId<LostTrip>;
  /** Trips that the user has asked, on this device, to leave or delete. */
  exitingTripIds: ByTripId<true>;
  /** Trips whose snapshot was looked up in storage, whether or not one was found. */
  loadedTripIds: ByTripId<true>;
  /** The trips that a mounted screen reads. */
  openTripIds: PrimitiveAtom<readonly string[]>;
  readMarks: ByTripId<DeviceReadMark>;
  drafts: ByTripId<Draft>;
  permits: PrimitiveAtom<SavedPermits>;
  /** Null until it has been fetched once. */
  watchlist: PrimitiveAtom<readonly WatchItem[] | null>;
}

export function createSyncState(profile: Profile): SyncState {
  return {
    profile: atom(profile),
    accountChangeCount: atom(0),
    connection: atom<"connecting" | "online" | "offline">("connecting"),
    isUpdateRequired: atom(false),
    slowRequestCount: atom(0),
    refreshedAt: atom<number | null>(null),
    notice: atom<SyncNotice | null>(null),
    hasReportedCacheFailure: atom(false),
    outbox: atom<readonly Submission[]>([]),
    unreadableSubmissions: atom<readonly UnreadableSubmission[]>([]),
    recentSubmissionIds: atom<readonly string[]>([]),
    tripIndex: atom({}),
    snapshots: atom({}),
    fetchedPages: atom({}),
    accessErrors: atom({}),
    lostTrips: atom({}),
    exitingTripIds: atom({}),
    loadedTripIds: atom({}),
    openTripIds: atom<readonly string[]>([]),
    readMarks: atom({}),
    drafts: atom({}),
    permits: atom<SavedPermits>(new Map()),
    watchlist: atom<readonly WatchItem[] | null>(null),
  };
}

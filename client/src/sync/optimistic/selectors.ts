import type { Ledger } from "@trailmuster/contract/ledger";
import type { LotteryEntry } from "@trailmuster/contract/lotteryEntries";
import type { Profile } from "@trailmuster/contract/profiles";
import { type Atom, atom, type Getter } from "jotai/vanilla";
import { memoizeByKey } from "../keyed";
import { isUnanswered, type Submission } from "../outbox/submission";
import type { UnreadableSubmission } from "../outbox/unreadable";
import type { SavedPermits } from "../permits/savedPermits";
import type { SyncState } from "../state";
import { type DeviceReadMark, getEffectiveReadMark } from "../trips/deviceReadMark";
import { type Draft, EMPTY_DRAFT } from "../trips/drafts";
import { getFetchProgress } from "../trips/snapshotFetcher";
import type { SyncStatus, TripListItem, TripStatus, TripView, WatchlistItem } from "../views";
import { listCheckOutSubmissions } from "./checkOut";
import { createLedgerAtom } from "./ledger";
import { createProfileAtom } from "./profile";
import { createSharedAtom } from "./sharing";
import { createOutlinesAtom, createOwnEntriesAtom, createTripListAtom } from "./tripList";
import { createTripViewAtom } from "./tripView";
import { createWatchlistAtom } from "./watchlist";

const UNSAVED_TRIP_MESSAGE =
  "This trip isn't saved on this device. It will open once you're back online.";

/** The read-only atoms that screens subscribe to. */
export interface Selectors {
  profile: Atom<Profile>;
  status: Atom<SyncStatus>;
  waitingSubmissions: Atom<Submission[]>;
  refusedSubmissions: Atom<Submission[]>;
  unreadableSubmissions: Atom<readonly UnreadableSubmission[]>;
  tripList: Atom<{ items: TripListItem[]; isLoading: boolean }>;
  ownEntries: Atom<LotteryEntry[]>;
  watchlist: Atom<{ items: WatchlistItem[]; isLoading: boolean }>;
  permits: Atom<SavedPermits>;
  getTripView(tripId: string): Atom<TripView | undefined>;
  getTripStatus(tripId: string): Atom<TripStatus>;
  getUnreadCount(tripId: string): Atom<number>;
  getReadMark(tripId: string): Atom<DeviceReadMark>;
  getLedger(tripId: string): Atom<Ledger>;
  getCheckOutSubmissions(tripId: string): Atom<Submission[]>;
  getDraft(tripId: string): Atom<Draft>;
}

export function createSelectors(state: SyncState): Selectors {
  const isOnline = atom(
    get => get(state.connection) !== "offline" && get(state.slowRequestCount) === 0,
  );
  const waitingSubmissions = createSharedAtom(get => {
    const unanswered = get(state.outbox).filter(isUnanswered);
    if (!get(isOnline)) return unanswered;
    const recentIds = get(state.recentSubmissionIds);
    return unanswered.filter(
      submission => submission.state.status !== "held" && !recentIds.includes(submission.id),
    );
  });
  const refusedSubmissions = createSharedAtom(get =>
    get(state.outbox).filter(submission => submission.state.status === "refused"),
  );
  const outlines = createOutlinesAtom(state);
  const tripItems = createTripListAtom(state, outlines, waitingSubmissions);
  const getTripView = memoizeByKey(tripId => createTripViewAtom(state, waitingSubmissions, tripId));

  /** A list is loading while it is empty, was never fetched, and may yet arrive. */
  function createListAtom<Item>(
    items: Atom<Item[]>,
    fetched: Atom<unknown>,
  ): Atom<{ items: Item[]; isLoading: boolean }> {
    const isLoading = atom(
      get =>
        get(items).length === 0 && get(fetched) === null && get(state.connection) !== "offline",
    );
    return atom(get => ({ items: get(items), isLoading: get(isLoading) }));
  }

  function readTripStatus(get: Getter, tripId: string): TripStatus {
    const view = get(getTripView(tripId));
    if (view) return { status: "ready", view };
    const isUnsaved = get(state.loadedTripIds)[tripId] && get(state.connection) === "offline";
    const message = get(state.accessErrors)[tripId] ?? (isUnsaved ? UNSAVED_TRIP_MESSAGE : null);
    if (message) return { status: "unavailable", message };
    return { status: "loading", progress: getFetchProgress(get(state.fetchedPages)[tripId]) };
  }

  return {
    profile: createProfileAtom(state),
    status: createSharedAtom(get => ({
      isOnline: get(isOnline),
      isUpdateRequired: get(state.isUpdateRequired),
      savedAt: get(state.refreshedAt),
      pendingCount: get(waitingSubmissions).length + get(state.unreadableSubmissions).length,
      refusedCount: get(refusedSubmissions).length,
    })),
    waitingSubmissions,
    refusedSubmissions,
    unreadableSubmissions: state.unreadableSubmissions,
    tripList: createListAtom(tripItems, state.refreshedAt),
    ownEntries: createOwnEntriesAtom(outlines),
    watchlist: createListAtom(createWatchlistAtom(state, waitingSubmissions), state.watchlist),
    permits: state.permits,
    getTripView,
    getTripStatus: memoizeByKey(tripId => atom(get => readTripStatus(get, tripId))),
    getUnreadCount: memoizeByKey(tripId =>
      atom(get => get(tripItems).find(({ trip }) => trip.id === tripId)?.unreadCount ?? 0),
    ),
    getReadMark: memoizeByKey(tripId =>
      createSharedAtom(get =>
        getEffectiveReadMark(get(state.readMarks)[tripId], get(state.tripIndex)[tripId]?.ownMember),
      ),
    ),
    getLedger: memoizeByKey(tripId => createLedgerAtom(getTripView(tripId))),
    getCheckOutSubmissions: memoizeByKey(tripId =>
      createSharedAtom(get => listCheckOutSubmissions(get(state.outbox), tripId)),
    ),
    getDraft: memoizeByKey(tripId => atom(get => get(state.drafts)[tripId] ?? EMPTY_DRAFT)),
  };
}

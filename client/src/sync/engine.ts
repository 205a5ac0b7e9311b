import type { PagedKindName } from "@trailmuster/contract/kinds";
import type { LotterySchedule } from "@trailmuster/contract/lottery";
import type { Permit } from "@trailmuster/contract/permits";
import type { Profile } from "@trailmuster/contract/profiles";
import type { Atom } from "jotai/vanilla";
import type { ApiClient } from "@/services/api/client";
import type { Transport } from "@/services/api/transport";
import type { SyncContext } from "./context";
import { startCopySync } from "./files/copySync";
import type { Selectors } from "./optimistic/selectors";
import { shareValue } from "./optimistic/sharing";
import { followOtherTabs } from "./otherTabs";
import type { Submitter } from "./outbox/submitter";
import { createEngineParts, type EngineParts } from "./parts";
import type { SavedPermit } from "./permits/savedPermits";
import { createRefresher } from "./refresher";
import { restoreState } from "./restore";
import type { SyncState } from "./state";
import { type Draft, restoreDraft, saveDraft } from "./trips/drafts";
import { createLostTrips, type LostTrips } from "./trips/lostTrips";
import { loadOlderPage } from "./trips/olderPages";
import type { ReadMarks } from "./trips/readMarks";
import { createUnsentInputAtom, type UnsentInput } from "./unsentInput";

/** What screens call. */
export interface SyncActions extends Pick<Submitter, "submit" | "cancel"> {
  /** Never rejects. */
  refresh(): Promise<void>;
  /** Follows an online-only write. It drops the trip if access is gone, and never rejects. */
  refreshTrip(tripId: string): Promise<void>;
  loadOlderPage(tripId: string, name: PagedKindName): Promise<void>;
  markRead: ReadMarks["markRead"];
  markOpened: ReadMarks["markOpened"];
  saveDraft(tripId: string, fields: Partial<Draft>): void;
  restoreDraft(tripId: string, unsent: Draft): void;
  saveProfile(profile: Profile): Promise<unknown>;
  savePermit(permit: SavedPermit): void;
  saveLotterySchedule(permitId: string, schedule: LotterySchedule): void;
  saveSearchResults(permits: readonly Permit[]): void;
}

/** The sync layer of one signed-in user. */
export interface SyncEngine
  extends SyncActions,
    Pick<SyncState, "notice" | "accountChangeCount">,
    Pick<EngineParts, "copies" | "uploads">,
    Pick<SyncContext, "storage"> {
  api: ApiClient;
  selectors: Selectors;
  lostTrips: LostTrips;
  unsentInput: Atom<UnsentInput>;
  /** Loads the trip and keeps it live until the returned function is called. */
  openTrip(tripId: string): () => void;
  handleNetworkChange(isConnected: boolean): void;
  /** Sends what is waiting, then fetches and stores what is new. Resolves to false if offline. */
  synchronize(): Promise<boolean>;
  handleForeground(): void;
  /** Resolves when everything in memory is in storage. */
  handleBackground(): Promise<unknown>;
}

/** Resolves once saved data can be displayed. The engine runs until `context.signal` aborts. */
export async function startEngine(context: SyncContext, transport: Transport): Promise<SyncEngine> {
  const { store, state } = context;
  const parts = createEngineParts(context, transport);
  const { api, connection, trips, catchUp, permits, submitter } = parts;
  const refresher = createRefresher(context, parts);
  const openCounts = new Map<string, number>();
  await restoreState(context, parts);
  followOtherTabs(context, parts);
  startCopySync(context, parts);
  refresher.start();

  async function loadTrip(tripId: string): Promise<void> {
    await trips.load(tripId);
    if (!trips.get(tripId)) catchUp.run(tripId);
  }

  function changeOpenCount(tripId: string, step: number): void {
    const count = (openCounts.get(tripId) ?? 0) + step;
    if (count > 0) openCounts.set(tripId, count);
    else openCounts.delete(tripId);
    store.set(state.openTripIds, ids => shareValue([...openCounts.keys()], ids));
  }

  function openTrip(tripId: string): () => void {
    changeOpenCount(tripId, 1);
    loadTrip(tripId);
    return () => changeOpenCount(tripId, -1);
  }

  return {
    api,
    selectors: parts.selectors,
    copies: parts.copies,
    uploads: parts.uploads,
    lostTrips: createLostTrips(context),
    unsentInput: createUnsentInputAtom(state),
    notice: state.notice,
    accountChangeCount: state.accountChangeCount,
    storage: context.storage,
    submit: submitter.submit,
    cancel: submitter.cancel,
    refresh: refresher.refreshAll,
    async refreshTrip(tripId) {
      await catchUp.run(tripId);
    },
    openTrip,
    loadOlderPage: (tripId, name) => loadOlderPage(api, trips, tripId, name),
    markRead: parts.readMarks.markRead,
    markOpened: parts.readMarks.markOpened,
    saveDraft: (tripId, fields) => saveDraft(context, tripId, fields),
    restoreDraft: (tripId, unsent) => restoreDraft(context, tripId, unsent),
    saveProfile: parts.profile.save,
    savePermit: permit => permits.save([permit]),
    saveLotterySchedule: permits.saveSchedule,
    saveSearchResults: permits.save,
    handleNetworkChange: connection.handleNetworkChange,
    async synchronize() {
      if (!(await connection.check())) return false;
      parts.sockets.replaceAll();
      await parts.sender.drainAll();
      await refresher.refreshAll();
      // A lane that waited for another, or for an Undo period, has started since.
      await Promise.all([parts.sender.drainAll(), parts.readMarks.sendNow()]);
      await trips.flush();
      return connection.isOnline();
    },
    handleForeground() {
      parts.sockets.replaceAll();
      refresher.refreshAll();
    },
    handleBackground() {
      parts.readMarks.sendNow();
      return trips.flush();
    },
  };
}

import type { LotterySchedule } from "@trailmuster/contract/lottery";
import isEqual from "fast-deep-equal";
import type { SyncContext } from "../context";
import { writeCache } from "../storage/budget";
import { KEYS, takeWithinBytes } from "../storage/format";
import { createTask } from "../task";
import { mergePermit, prunePermits, type SavedPermit, savedPermitsSchema } from "./savedPermits";

const PERMITS_BUDGET_BYTES = 1_000_000;

/** Linked, watched, viewed and recently searched permits, in memory and in storage. */
export interface PermitStore {
  /** Reads the permits at launch, or after another browser tab has changed them. */
  load(): Promise<void>;
  save(permits: readonly SavedPermit[]): void;
  saveSchedule(permitId: string, schedule: LotterySchedule): void;
}

export function createPermitStore(context: SyncContext): PermitStore {
  const { store, state, storage } = context;

  function getPinnedIds(): Set<string> {
    return new Set([
      ...Object.values(store.get(state.tripIndex)).flatMap(indexed =>
        indexed.permits.map(link => link.permitId),
      ),
      ...(store.get(state.watchlist) ?? []).map(item => item.permitId),
      ...store
        .get(state.outbox)
        .flatMap(({ change }) => ("permitId" in change ? [change.permitId] : [])),
    ]);
  }

  /** Returns false if `incoming` holds nothing new. */
  function mergeAll(incoming: readonly SavedPermit[]): boolean {
    const saved = store.get(state.permits);
    const merged = incoming.map(permit => mergePermit(saved.get(permit.id), permit));
    if (merged.every(permit => isEqual(permit, saved.get(permit.id)))) return false;
    const mergedIds = new Set(merged.map(({ id }) => id));
    const others = [...saved.values()].filter(({ id }) => !mergedIds.has(id));
    const permits = prunePermits([...merged, ...others], getPinnedIds());
    store.set(state.permits, new Map(permits.map(permit => [permit.id, permit])));
    return true;
  }

  const writeTask = createTask(context, async () => {
    const permits = takeWithinBytes([...store.get(state.permits).values()], PERMITS_BUDGET_BYTES);
    await writeCache(context, KEYS.permits, permits);
  });

  function savePermits(permits: readonly SavedPermit[]): void {
    if (mergeAll(permits)) writeTask.run();
  }

  return {
    save: savePermits,
    async load() {
      mergeAll((await storage.read(KEYS.permits, savedPermitsSchema)) ?? []);
    },
    saveSchedule(permitId, { windows, fetchedAt }) {
      const permit = store.get(state.permits).get(permitId);
      if (permit) savePermits([{ ...permit, windows, windowsFetchedAt: fetchedAt }]);
    },
  };
}

import * as z from "zod";
import type { SyncContext } from "./context";
import type { EngineParts } from "./parts";
import { setStoredInfo } from "./storage/budget";
import { KEYS, selectIds } from "./storage/format";
import { loadDraft } from "./trips/drafts";
import { tripIndexSchema } from "./trips/tripIndex";

async function loadRefreshedAt({ store, state, storage }: SyncContext): Promise<void> {
  store.set(state.refreshedAt, (await storage.read(KEYS.refreshedAt, z.number())) ?? null);
}

/** The index and the snapshots are separate values, so a kill or damage can leave them at odds. */
async function loadIndex(
  context: SyncContext,
  { trips }: EngineParts,
  storedTripIds: string[],
): Promise<void> {
  const index = (await context.storage.read(KEYS.tripIndex, tripIndexSchema)) ?? {};
  context.store.set(context.state.tripIndex, index);
  for (const { trip, stored } of Object.values(index)) {
    if (stored && !storedTripIds.includes(trip.id)) setStoredInfo(context, trip.id, null);
  }
  await Promise.all(storedTripIds.filter(id => !index[id]?.stored).map(trips.load));
}

/** Reads what the first screen needs. A trip's snapshot is read when it is opened or changes. */
export async function restoreState(context: SyncContext, parts: EngineParts): Promise<void> {
  const keys = await context.storage.listKeys();
  await Promise.all([
    parts.outbox.load(selectIds(keys, KEYS.outbox)),
    parts.readMarks.load(),
    parts.watchlist.load(),
    loadRefreshedAt(context),
    ...selectIds(keys, KEYS.draft).map(tripId => loadDraft(context, tripId)),
  ]);
  await loadIndex(context, parts, selectIds(keys, KEYS.trip));
  // Last, because the values above decide which permits are pinned.
  await parts.permits.load();
  for (const submission of context.store.get(context.state.outbox))
    parts.submitter.resumeHold(submission);
}

/** Keeps this browser tab in step with what the user's other tabs store. */
export function followOtherTabs(context: SyncContext, parts: EngineParts): void {
  const { outbox, submitter, trips, catchUp } = parts;
  const loaders: Record<string, (id: string) => Promise<void>> = {
    [KEYS.profile]: parts.profile.load,
    [KEYS.lastReadAt]: parts.readMarks.load,
    [KEYS.permits]: parts.permits.load,
    [KEYS.watchlist]: parts.watchlist.load,
    [KEYS.draft]: tripId => loadDraft(context, tripId),
    // The tab that made a change sends it. If that tab closes, this one's next poll does.
    async [KEYS.outbox](id) {
      await outbox.reload(id);
      const submission = outbox.find(id);
      if (submission) submitter.resumeHold(submission);
    },
    async [KEYS.trip](tripId) {
      const isStored = await trips.reload(tripId);
      if (!isStored && trips.get(tripId)) catchUp.run(tripId);
    },
  };
  context.storage.subscribe(key => {
    const id = key.split("/")[1] ?? "";
    loaders[key.slice(0, key.length - id.length)]?.(id);
  });
}

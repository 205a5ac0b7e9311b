import type { SyncContext } from "./context";
import { memoizeByKey } from "./keyed";
import type { EngineParts } from "./parts";
import { KEYS } from "./storage/format";
import { createTask } from "./task";
import { loadDraft } from "./trips/drafts";
import { loadLostTrip } from "./trips/lostTrips";

/** Long enough for the other tab to finish its write. */
const CHUNK_CHECK_DELAY_MS = 1000;

/** Keeps this browser tab in step with what the user's other tabs store. */
export function followOtherTabs(context: SyncContext, parts: EngineParts): void {
  const { outbox, submitter, trips, catchUp } = parts;
  const getReloadTask = memoizeByKey(tripId =>
    createTask(context, async () => {
      if ((await trips.reload(tripId)) || !trips.get(tripId)) return;
      // Without a manifest, the other tab evicted the trip or lost access to it.
      if (await context.storage.readText(KEYS.trip + tripId)) trips.repair(tripId);
      else catchUp.run(tripId);
    }),
  );
  const loaders: Record<string, (id: string) => unknown> = {
    [KEYS.profile]: parts.profile.load,
    [KEYS.lastReadAt]: parts.readMarks.load,
    [KEYS.permits]: parts.permits.load,
    [KEYS.watchlist]: parts.watchlist.load,
    [KEYS.draft]: tripId => loadDraft(context, tripId),
    [KEYS.lostTrip]: tripId => loadLostTrip(context, tripId),
    // The tab that made a change sends it. If that tab closes, this one's next poll does.
    async [KEYS.outbox](id) {
      await outbox.load([id]);
      const submission = outbox.find(id);
      if (submission) submitter.resumeHold(submission);
    },
    [KEYS.trip]: tripId => getReloadTask(tripId).run(),
    [KEYS.tripChunk]: tripId => getReloadTask(tripId).schedule(CHUNK_CHECK_DELAY_MS),
  };
  context.storage.subscribe(key => {
    const [name = "", id] = key.split("/");
    loaders[id === undefined ? name : `${name}/`]?.(id ?? "");
  });
}

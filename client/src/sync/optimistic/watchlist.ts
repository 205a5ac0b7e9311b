import type { WatchItem } from "@trailmuster/contract/watch";
import type { Atom } from "jotai/vanilla";
import type { OptimisticInputs } from "../changeDefinition";
import { WATCHLIST_QUEUE_ID } from "../kinds/watchlist";
import { listSubjectIds, type Submission } from "../outbox/submission";
import type { SyncState } from "../state";
import type { WatchlistItem } from "../views";
import { createSharedAtom, shareRecords } from "./sharing";

function applyWatchChange(
  items: readonly WatchItem[],
  { id, change, createdAt }: Submission,
  { profile, permits }: OptimisticInputs,
): readonly WatchItem[] {
  switch (change.type) {
    case "watch.add": {
      const permit = permits.get(change.permitId);
      if (!permit || items.some(item => item.permitId === permit.id)) return items;
      const added: WatchItem = {
        id,
        userId: profile.id,
        permitId: permit.id,
        notify: true,
        windowIds: null,
        lastNotifiedWindow: null,
        createdAt: new Date(createdAt).toISOString(),
        permit,
      };
      return [...items, added];
    }
    case "watch.edit":
      return items.map(item =>
        item.permitId === change.permitId ? { ...item, notify: change.notify } : item,
      );
    case "watch.chooseWindows":
      return items.map(item =>
        item.permitId === change.permitId ? { ...item, windowIds: change.windowIds } : item,
      );
    case "watch.remove":
      return items.filter(item => item.permitId !== change.permitId);
    default:
      return items;
  }
}

/** The order depends on the time, so the screen sorts the items. */
export function createWatchlistAtom(
  state: SyncState,
  waitingSubmissions: Atom<Submission[]>,
): Atom<WatchlistItem[]> {
  return createSharedAtom<WatchlistItem[]>(
    get => {
      const inputs = { profile: get(state.profile), permits: get(state.permits) };
      const pendingIds = listSubjectIds(get(waitingSubmissions), WATCHLIST_QUEUE_ID);
      return get(state.outbox)
        .filter(submission => submission.state.status !== "refused")
        .reduce(
          (items, submission) => applyWatchChange(items, submission, inputs),
          get(state.watchlist) ?? [],
        )
        .map(item => ({
          ...item,
          permit: inputs.permits.get(item.permitId) ?? item.permit,
          isPending: pendingIds.includes(item.permitId),
        }));
    },
    (next, previous) => shareRecords(next, previous, item => item.permitId),
  );
}

import { DAY_MS } from "@trailmuster/contract/durations";
import { FEED_MAX_AGE_MS } from "@trailmuster/contract/lottery";
import { getFacilityId } from "@trailmuster/contract/permitId";
import type { AppContext } from "../core/context";
import { toInstant } from "../database/columns";
import type { Executor } from "../database/connection";
import { runTransaction } from "../database/transaction";
import { hasSourceStatus } from "../gateways/permitSource";
import type { SourceEventName } from "./models";
import type { CachedResource } from "./refetch";
import {
  findPermitRow,
  findSourceEventTime,
  recordSourceEvent,
  saveCatalogue,
  updatePermit,
} from "./repository";
import { saveWindows } from "./windowRepository";

function saveList<Item>(
  { db, clock }: AppContext,
  eventName: SourceEventName,
  items: Item[],
  saveItems: (tx: Executor, items: Item[], fetchedAt: string) => Promise<void>,
): Promise<void> {
  const fetchedAt = toInstant(clock.now());
  return runTransaction(db, async tx => {
    // First, because its row lock serializes the processes that save at the same time.
    await recordSourceEvent(tx, eventName, fetchedAt);
    await saveItems(tx, items, fetchedAt);
  });
}

export function getCatalogueResource(context: AppContext): CachedResource {
  return {
    key: "catalogue",
    maxAgeMs: DAY_MS,
    findFetchedAt: () => findSourceEventTime(context.db, "catalogueFetched"),
    async refetch(signal) {
      const { items } = await context.permitSource.fetchCatalogue(signal);
      await saveList(context, "catalogueFetched", items, saveCatalogue);
    },
  };
}

export function getFeedResource(context: AppContext): CachedResource {
  return {
    key: "lotteryFeed",
    maxAgeMs: FEED_MAX_AGE_MS,
    findFetchedAt: () => findSourceEventTime(context.db, "feedFetched"),
    async refetch(signal) {
      const { items } = await context.permitSource.fetchLotteryFeed(signal);
      await saveList(context, "feedFetched", items, saveWindows);
    },
  };
}

export function getContentResource(
  { db, clock, permitSource }: AppContext,
  permitId: string,
): CachedResource {
  return {
    key: `content:${permitId}`,
    maxAgeMs: DAY_MS,
    findFetchedAt: async () => (await findPermitRow(db, permitId))?.contentFetchedAt ?? null,
    async refetch(signal) {
      const content = await permitSource
        .fetchContent(getFacilityId(permitId), signal)
        .catch(async (error: unknown) => {
          // A missing page is a failed check, unless the catalogue has dropped the permit too.
          const isMissing = hasSourceStatus(error, 400, 404);
          if (isMissing && !(await findPermitRow(db, permitId))?.listed) return null;
          throw error;
        });
      const fields = content ? { content, inactive: false } : { inactive: true };
      await updatePermit(db, permitId, { ...fields, contentFetchedAt: toInstant(clock.now()) });
    },
  };
}

export function getPhotosResource(
  { db, clock, permitSource }: AppContext,
  permitId: string,
): CachedResource {
  return {
    key: `photos:${permitId}`,
    maxAgeMs: DAY_MS,
    findFetchedAt: async () => (await findPermitRow(db, permitId))?.photosFetchedAt ?? null,
    async refetch(signal) {
      const photos = await permitSource.fetchPhotos(getFacilityId(permitId), signal);
      await updatePermit(db, permitId, { photos, photosFetchedAt: toInstant(clock.now()) });
    },
  };
}

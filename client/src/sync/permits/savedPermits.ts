import {
  type Permit,
  type PermitDetail,
  permitDetailSchema,
  permitSchema,
} from "@trailmuster/contract/permits";
import * as z from "zod";

const MAX_VIEWED_PERMITS = 30;
const MAX_SEARCHED_PERMITS = 200;

export type SavedPermit = Permit | PermitDetail;
export type SavedPermits = ReadonlyMap<string, SavedPermit>;

export const savedPermitsSchema = z.array(z.union([permitDetailSchema, permitSchema]));

export function isPermitDetail(permit: SavedPermit): permit is PermitDetail {
  return "lotteryRules" in permit;
}

/** Keeps a detail over a summary, and the lottery windows that were fetched last. */
export function mergePermit(saved: SavedPermit | undefined, incoming: SavedPermit): SavedPermit {
  if (!saved) return incoming;
  const fields = isPermitDetail(saved) && !isPermitDetail(incoming) ? saved : incoming;
  const isSavedNewer = (saved.windowsFetchedAt ?? "") > (incoming.windowsFetchedAt ?? "");
  const { windows, windowsFetchedAt } = isSavedNewer ? saved : incoming;
  return { ...fields, windows, windowsFetchedAt };
}

/** Bounds `permits`, given from the most recent: all pinned ones, then viewed, then searched. */
export function prunePermits(
  permits: readonly SavedPermit[],
  pinnedIds: ReadonlySet<string>,
): SavedPermit[] {
  const unpinned = permits.filter(({ id }) => !pinnedIds.has(id));
  return [
    ...permits.filter(({ id }) => pinnedIds.has(id)),
    ...unpinned.filter(isPermitDetail).slice(0, MAX_VIEWED_PERMITS),
    ...unpinned.filter(permit => !isPermitDetail(permit)).slice(0, MAX_SEARCHED_PERMITS),
  ];
}

import { windowIdSchema } from "@trailmuster/contract/lotteryEntries";
import { instantSchema } from "@trailmuster/contract/primitives";
import * as z from "zod";
import { type FeedWindow, PermitSourceError, type SourceList } from "../../gateways/permitSource";
import { facilityIdSchema, optionalTextSchema, toPermitId } from "./fields";
import { type Endpoint, fetchJson, parseRecords } from "./http";
import { formatName, isTestRecordName } from "./text";

const feedSchema = z.object({ lotteries: z.array(z.unknown()) });

// `status` is left out because the clock decides what is open, and `inventory_type` because
// some permit lotteries have the type "queuelottery".
const runSchema = z
  .object({
    id: windowIdSchema.catch(""),
    name: optionalTextSchema,
    inventory_id: facilityIdSchema.catch(""),
    inventory_info: z
      .object({ facility_id: facilityIdSchema.catch(""), facility_name: optionalTextSchema })
      .catch({ facility_id: "", facility_name: "" }),
    // `instantSchema` rejects the year 0001, which is the provider's unset time.
    open_at: instantSchema,
    close_at: instantSchema,
    announced_at: instantSchema.nullable().catch(null),
  })
  .refine(run => run.inventory_info.facility_id || run.inventory_id, {
    path: ["inventory_id"],
    error: "expected a numeric id",
  })
  .refine(run => run.open_at < run.close_at, { path: ["close_at"], error: "not after open_at" });

function toFeedWindow(run: z.infer<typeof runSchema>): FeedWindow {
  return {
    id: run.id || run.open_at,
    name: formatName(run.name),
    permitId: toPermitId(run.inventory_info.facility_id || run.inventory_id),
    opensAt: run.open_at,
    closesAt: run.close_at,
    resultsAt: run.announced_at,
  };
}

export async function fetchLotteryFeed(
  site: Endpoint,
  signal: AbortSignal,
): Promise<SourceList<FeedWindow>> {
  const { lotteries } = await fetchJson(site, "/api/lottery/available", feedSchema, signal);
  const { items, problems } = parseRecords(lotteries, runSchema);
  const windows = items
    .filter(run => !isTestRecordName(`${run.name} ${run.inventory_info.facility_name}`))
    .map(toFeedWindow)
    .sort((a, b) => Date.parse(a.closesAt) - Date.parse(b.closesAt));
  // The feed also lists finished runs, so it is never empty while the provider works.
  if (windows.length === 0) throw new PermitSourceError("the lottery feed lists no run");
  // Runs of one permit with the same id are one window, which ends with the last to close.
  const windowsByKey = new Map(windows.map(window => [`${window.permitId} ${window.id}`, window]));
  return { items: [...windowsByKey.values()], problems };
}

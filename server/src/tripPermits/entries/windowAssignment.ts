import { findAppearedWindow } from "@trailmuster/contract/entryWindows";
import type { LotteryWindow } from "@trailmuster/contract/lottery";
import type { AppContext } from "../../core/context";
import { findPermitWindows } from "../../permits/windowRepository";
import { runTripTransaction } from "../../tripCore/tripTransaction";
import type { LotteryEntryRow } from "./models";
import {
  findEntry,
  findPermitIdsAwaitingWindows,
  findUnassignedApplications,
  upsertEntry,
} from "./repository";

function assignWindow(
  context: AppContext,
  entry: LotteryEntryRow,
  window: LotteryWindow,
): Promise<void> {
  return runTripTransaction(context, entry.tripId, async ({ tx, lockTrip }) => {
    const trip = await lockTrip(entry.tripId);
    // An entry that its author has changed since it was read waits for the next run.
    if (!trip || (await findEntry(tx, entry))?.stamp !== entry.stamp) return;
    await upsertEntry(trip, { ...entry, windowId: window.id, windowOpensAt: window.opensAt });
  });
}

/** Gives its window to each application that was recorded before the feed listed that window. */
export async function assignAppearedWindows(context: AppContext): Promise<void> {
  const { db } = context;
  for (const permitId of await findPermitIdsAwaitingWindows(db)) {
    const windows = (await findPermitWindows(db, permitId)).filter(window => window.listed);
    if (windows.length === 0) continue;
    for (const entry of await findUnassignedApplications(db, permitId)) {
      const window = findAppearedWindow(windows, entry.recordedAt);
      if (window) await assignWindow(context, entry, window);
    }
  }
}

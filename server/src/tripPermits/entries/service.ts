import { isShortWindow } from "@trailmuster/contract/dailyLottery";
import { findWindow } from "@trailmuster/contract/entryWindows";
import { createInvalidInputError, createNotFoundError } from "@trailmuster/contract/errors";
import {
  applyEntryFields,
  isWin,
  type LotteryEntry,
  type LotteryEntryFields,
} from "@trailmuster/contract/lotteryEntries";
import { appendActivity } from "../../activity/repository";
import type { Caller } from "../../core/caller";
import type { AppContext } from "../../core/context";
import { toPastInstant } from "../../database/columns";
import type { WindowRow } from "../../permits/models";
import { refetchExpiredResource } from "../../permits/refetch";
import { getFeedResource } from "../../permits/resources";
import { findPermitWindows } from "../../permits/windowRepository";
import { requireTripAccess } from "../../tripCore/access";
import type { TripWrite } from "../../tripCore/tripTransaction";
import { type Stamped, writeTrip } from "../../tripCore/writeTrip";
import { requirePermitLink } from "../service";
import { type LotteryEntryRow, toLotteryEntry } from "./models";
import { findEntries, findEntry, markEntryDeleted, upsertEntry } from "./repository";

const FEED_TIMEOUT_MS = 3000;

type EntryKey = Pick<LotteryEntryRow, "tripId" | "permitId" | "userId">;

export async function listEntries(
  { db }: AppContext,
  caller: Caller,
  tripId: string,
): Promise<LotteryEntry[]> {
  await requireTripAccess(db, tripId, caller.userId);
  const rows = await findEntries(db, tripId);
  return rows.map(toLotteryEntry);
}

async function writeEntry(
  write: TripWrite,
  key: EntryKey,
  fields: LotteryEntryFields,
  { recordedAt, isFeedFresh }: { recordedAt: string; isFeedFresh: boolean },
): Promise<LotteryEntryRow> {
  const { memberId } = write.actor;
  const permit = await requirePermitLink(write, key.permitId);
  const [previous] = await findEntries(write.tx, key.tripId, { permitId: key.permitId, memberId });
  // During an outage, tomorrow's daily run must not stand in for one that the feed has yet to list.
  const isInferable = (window: WindowRow): boolean =>
    window.listed &&
    (isFeedFresh ||
      window.opensAt <= recordedAt ||
      !isShortWindow(window.opensAt, window.closesAt));
  // An author can choose a window that the feed drops before the entry is sent.
  const windows = (await findPermitWindows(write.tx, key.permitId)).filter(
    window => isInferable(window) || window.id === fields.windowId,
  );
  const content = applyEntryFields(previous, fields, windows, Date.parse(recordedAt));
  if (content === previous) return previous;
  const isSameWindow = previous !== undefined && previous.windowId === content.windowId;
  if (!isSameWindow && content.windowId !== null && !findWindow(windows, content.windowId)) {
    throw createInvalidInputError("That lottery isn't one of this permit's.");
  }
  const row = await upsertEntry(write, {
    ...content,
    ...key,
    memberId,
    recordedAt:
      isSameWindow && previous.status === content.status ? previous.recordedAt : recordedAt,
    deleted: false,
  });
  if (isWin(row) && !isWin(previous)) {
    await appendActivity(write, memberId, { type: "lottery.won", ...permit, wonDate: row.wonDate });
  } else if (isWin(previous) && !isWin(row)) {
    await appendActivity(write, memberId, { type: "lottery.winWithdrawn", ...permit });
  }
  return row;
}

export async function saveEntry(
  context: AppContext,
  caller: Caller,
  tripId: string,
  permitId: string,
  fields: LotteryEntryFields,
): Promise<Stamped<LotteryEntry>> {
  const recordedAt = toPastInstant(fields.recordedAt, context.clock.now());
  // A lottery can be published as it opens. If the provider fails, the saved windows decide.
  const isFeedFresh = await refetchExpiredResource(
    context,
    getFeedResource(context),
    AbortSignal.timeout(FEED_TIMEOUT_MS),
  );
  const key = { tripId, permitId, userId: caller.userId };
  return writeTrip(context, caller, tripId, {
    apply: async write =>
      toLotteryEntry(await writeEntry(write, key, fields, { recordedAt, isFeedFresh })),
    async replay({ tx }) {
      const row = await findEntry(tx, key);
      if (!row) throw createNotFoundError("That entry couldn't be found.");
      return toLotteryEntry(row);
    },
  });
}

export async function deleteEntry(write: TripWrite, permitId: string): Promise<void> {
  const { memberId } = write.actor;
  const [row] = await findEntries(write.tx, write.tripId, { permitId, memberId });
  if (!row) return;
  await markEntryDeleted(write, row);
  if (!isWin(row)) return;
  const permit = await requirePermitLink(write, permitId);
  await appendActivity(write, memberId, { type: "lottery.winWithdrawn", ...permit });
}

import { createNotFoundError } from "@trailmuster/contract/errors";
import {
  type LotteryEntry,
  type LotteryEntryFields,
  resolveEntryWindow,
} from "@trailmuster/contract/lotteryEntries";
import type { Caller } from "../../core/caller";
import type { AppContext } from "../../core/context";
import { getFeedResource } from "../../permits/lotteryFeed";
import { ensureFresh } from "../../permits/refetch";
import { findPermits } from "../../permits/repository";
import { requireTripAccess } from "../../tripCore/access";
import { type Stamped, writeTrip, writeTripWithoutResult } from "../../tripCore/writeTrip";
import { findPermitLink } from "../repository";
import { toLotteryEntry } from "./models";
import { findEntries, findEntry, markEntriesDeleted, upsertEntry } from "./repository";

const FEED_TIMEOUT_MS = 3000;
const NOT_LINKED_MESSAGE = "That permit isn't linked to this trip.";

export async function listEntries(
  { db }: AppContext,
  caller: Caller,
  tripId: string,
): Promise<LotteryEntry[]> {
  await requireTripAccess(db, tripId, caller.userId);
  const rows = await findEntries(db, tripId);
  return rows.map(toLotteryEntry);
}

export async function saveEntry(
  context: AppContext,
  caller: Caller,
  tripId: string,
  permitId: string,
  fields: LotteryEntryFields,
): Promise<Stamped<LotteryEntry>> {
  // A lottery can be published as it opens. If the provider fails, the saved windows decide.
  await ensureFresh(context, getFeedResource(context), AbortSignal.timeout(FEED_TIMEOUT_MS));
  const key = { tripId, permitId, userId: caller.userId };
  return writeTrip(context, caller, tripId, {
    async apply(write) {
      if (!(await findPermitLink(write.tx, tripId, permitId))) {
        throw createNotFoundError(NOT_LINKED_MESSAGE);
      }
      const [permit] = await findPermits(write.tx, [permitId]);
      const previousRow = await findEntry(write.tx, key);
      const windowOpensAt = resolveEntryWindow(
        fields.status,
        previousRow && toLotteryEntry(previousRow),
        permit?.windows ?? [],
        context.clock.now(),
      );
      return toLotteryEntry(
        await upsertEntry(write, {
          ...fields,
          ...key,
          memberId: write.actor.memberId,
          windowOpensAt,
          deleted: false,
        }),
      );
    },
    async replay({ tx }) {
      const row = await findEntry(tx, key);
      if (!row) throw createNotFoundError(NOT_LINKED_MESSAGE);
      return toLotteryEntry(row);
    },
  });
}

export function deleteEntry(
  context: AppContext,
  caller: Caller,
  tripId: string,
  permitId: string,
): Promise<Stamped<undefined>> {
  return writeTripWithoutResult(context, caller, tripId, write =>
    markEntriesDeleted(write, { permitId, memberId: write.actor.memberId }),
  );
}

import type { Activity } from "@trailmuster/contract/activity";
import { ApiError, createNotFoundError } from "@trailmuster/contract/errors";
import {
  type Balance,
  buildLedger,
  computeBalance,
  sumCosts,
  type Transfer,
} from "@trailmuster/contract/ledger";
import { findCostActivity } from "../activity/costActivity";
import type { Caller } from "../core/caller";
import type { AppContext } from "../core/context";
import { findAllMembers } from "../members/repository";
import { requireTrip, requireTripAccess } from "../tripCore/access";
import type { LockedTrip } from "../tripCore/tripTransaction";
import { expenses, payments } from "./models";
import { countCosts, findCosts } from "./repository";

interface TripBalances {
  currency: string;
  balances: Pick<Balance, "memberId" | "amount">[];
  transfers: Transfer[];
}

export async function getBalances(
  { db }: AppContext,
  caller: Caller,
  tripId: string,
): Promise<TripBalances> {
  await requireTripAccess(db, tripId, caller.userId);
  // The members are read after the costs, so that they include everyone whom a cost names.
  const totals = sumCosts(await findCosts(db, tripId));
  const [trip, members] = await Promise.all([requireTrip(db, tripId), findAllMembers(db, tripId)]);
  const { balances, transfers } = buildLedger(totals, members);
  return {
    currency: trip.currency,
    balances: balances.map(({ memberId, amount }) => ({ memberId, amount })),
    transfers,
  };
}

/** Returns the balance of a guest's own costs, or undefined if it is zero. */
export async function findGuestBalance(
  { tx, tripId }: LockedTrip,
  memberId: string,
): Promise<{ amount: number; currency: string } | undefined> {
  const totals = sumCosts(await findCosts(tx, tripId));
  const { amount } = computeBalance(totals, { memberId, guestIds: [] });
  return amount === 0 ? undefined : { amount, currency: (await requireTrip(tx, tripId)).currency };
}

export async function listCostHistory(
  { db }: AppContext,
  caller: Caller,
  tripId: string,
  costId: string,
): Promise<Activity[]> {
  await requireTripAccess(db, tripId, caller.userId);
  const history = await findCostActivity(db, tripId, costId);
  if (history.length === 0) throw createNotFoundError("That cost isn't on this trip.");
  return history;
}

export async function assertCurrencyCanChange(trip: LockedTrip): Promise<void> {
  if ((await countCosts(trip, expenses)) + (await countCosts(trip, payments)) === 0) return;
  const message = "The currency can be changed only while the trip has no expenses or payments.";
  throw new ApiError(409, "currency_in_use", message);
}

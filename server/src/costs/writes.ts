// The steps that the writes of an expense and of a payment share.

import type { CostRuleContext } from "@trailmuster/contract/costRules";
import type { Cost } from "@trailmuster/contract/costs";
import { createIdConflictError, createLimitError } from "@trailmuster/contract/errors";
import { updateTotals } from "@trailmuster/contract/ledger";
import { formatInteger } from "@trailmuster/contract/text";
import { getTableName } from "drizzle-orm";
import { findAllMembers } from "../members/repository";
import { requireTrip } from "../tripCore/access";
import type { TripWrite } from "../tripCore/tripTransaction";
import { type CostTable, expenses } from "./models";
import { countCosts, findExpense, findPayment, saveCost } from "./repository";
import { storeLateStatements } from "./statements";

export async function loadRuleContext({ tx, tripId, actor }: TripWrite): Promise<CostRuleContext> {
  return { actor, trip: await requireTrip(tx, tripId), members: await findAllMembers(tx, tripId) };
}

/** True if the actor already created `id` in `table`. Throws 409 if any other cost has that id. */
export async function isRepeatedCreation(
  write: TripWrite,
  table: CostTable,
  id: string,
): Promise<boolean> {
  const expense = await findExpense(write, id);
  const payment = await findPayment(write, id);
  if (!expense && !payment) return false;
  const existing = table === expenses ? expense : payment;
  if (existing?.createdBy !== write.actor.memberId) throw createIdConflictError();
  return true;
}

export async function assertBelowLimit(
  write: TripWrite,
  table: CostTable,
  maxCount: number,
): Promise<void> {
  if ((await countCosts(write, table)) < maxCount) return;
  throw createLimitError(
    `A trip can have at most ${formatInteger(maxCount)} ${getTableName(table)}. Delete some to make room.`,
  );
}

/** `before` is undefined for a new cost. */
export async function storeCost(
  write: TripWrite,
  { members }: CostRuleContext,
  { before, after }: { before?: Cost; after: Cost },
  stamp = write.takeStamp(),
): Promise<void> {
  await saveCost(write, after, stamp);
  await storeLateStatements(
    write,
    members,
    updateTotals(new Map(), [after], before ? [before] : []),
  );
}

/** Returns the fields that every activity action about `cost` has. */
export function buildActionFields(
  { trip }: CostRuleContext,
  cost: Cost,
): { costId: string; authorId: string; currency: string } {
  return { costId: cost.id, authorId: cost.createdBy, currency: trip.currency };
}

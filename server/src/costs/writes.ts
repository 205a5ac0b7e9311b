// The steps that the writes of an expense and of a payment share.

import { type ActivityAction, actionSchema } from "@trailmuster/contract/activity";
import type { CostRuleContext } from "@trailmuster/contract/costRules";
import type { Cost } from "@trailmuster/contract/costs";
import { createIdConflictError, createLimitError } from "@trailmuster/contract/errors";
import { updateTotals } from "@trailmuster/contract/ledger";
import { formatInteger } from "@trailmuster/contract/text";
import { getTableName } from "drizzle-orm";
import { appendActivity } from "../activity/repository";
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

interface CostChange {
  type: Extract<ActivityAction, { costId: string }>["type"];
  /** Undefined for a new cost. */
  before?: Cost;
  after: Cost;
}

/** Stores `after`, sends the statements that it changes, and appends `type` to the activity. */
export async function saveCostChange(
  write: TripWrite,
  { trip, members }: CostRuleContext,
  { type, before, after }: CostChange,
  stamp = write.takeStamp(),
): Promise<void> {
  await saveCost(write, after, stamp);
  const changedTotals = updateTotals(new Map(), [after], before ? [before] : []);
  await storeLateStatements(write, members, changedTotals);
  const fields = { costId: after.id, authorId: after.createdBy, currency: trip.currency };
  // Parsing keeps only the parts of `before` and `after` that an action of this type has.
  const action = actionSchema.parse({ type, ...fields, before, after });
  await appendActivity(write, write.actor.memberId, action);
}

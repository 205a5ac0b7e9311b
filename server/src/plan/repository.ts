import type { RecordOf } from "@trailmuster/contract/kinds";
import type { PlanKindName } from "@trailmuster/contract/planRecords";
import { and, eq, not, type SQL } from "drizzle-orm";
import { omitStamp } from "../database/columns";
import type { Executor } from "../database/connection";
import { buildExcludedValues } from "../database/upsert";
import type { LockedTrip } from "../tripCore/tripTransaction";
import { planItems, tasks, vehicles } from "./models";

const TABLES = { planItems, tasks, vehicles };
type PlanTable = (typeof TABLES)[PlanKindName];

async function selectRecords<Name extends PlanKindName>(
  executor: Executor,
  tripId: string,
  kindName: Name,
  filter: SQL,
): Promise<RecordOf<Name>[]> {
  const table: PlanTable = TABLES[kindName];
  const rows = await executor
    .select()
    .from(table)
    .where(and(eq(table.tripId, tripId), filter))
    .orderBy(table.createdAt);
  return rows.map(omitStamp) as RecordOf<Name>[];
}

/** Returns the trip's records of one kind, oldest first and without tombstones. */
export function findPlanRecords<Name extends PlanKindName>(
  executor: Executor,
  tripId: string,
  kindName: Name,
): Promise<RecordOf<Name>[]> {
  return selectRecords(executor, tripId, kindName, not(TABLES[kindName].deleted));
}

/** Also finds a tombstone. */
export async function findPlanRecord<Name extends PlanKindName>(
  { tx, tripId }: LockedTrip,
  kindName: Name,
  id: string,
): Promise<RecordOf<Name> | undefined> {
  const [record] = await selectRecords(tx, tripId, kindName, eq(TABLES[kindName].id, id));
  return record;
}

export async function countPlanRecords(trip: LockedTrip, kindName: PlanKindName): Promise<number> {
  const table = TABLES[kindName];
  return trip.tx.$count(table, and(eq(table.tripId, trip.tripId), not(table.deleted)));
}

/** Inserts or replaces `records` in one statement, stamped in their order. */
export async function savePlanRecords<Name extends PlanKindName>(
  trip: LockedTrip,
  kindName: Name,
  records: readonly RecordOf<Name>[],
): Promise<void> {
  if (records.length === 0) return;
  const table: PlanTable = TABLES[kindName];
  const rows = records.map((record: RecordOf<PlanKindName>) => ({
    ...record,
    stamp: trip.takeStamp(),
  }));
  await trip.tx
    .insert(table)
    .values(rows)
    .onConflictDoUpdate({ target: [table.tripId, table.id], set: buildExcludedValues(table) });
}

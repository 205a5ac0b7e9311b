import {
  and,
  arrayContains,
  eq,
  getTableColumns,
  inArray,
  not,
  or,
  type SQL,
  sql,
} from "drizzle-orm";
import type { Executor } from "../database/connection";
import { definePreparedQuery } from "../database/preparedQuery";
import { type GearItemRow, gearItems } from "./models";

const columns = getTableColumns(gearItems);

/** A placeholder for each column, so that a prepared statement takes a whole row. */
const rowPlaceholders = Object.fromEntries(
  Object.keys(columns).map(name => [name, sql`${sql.placeholder(name)}`]),
) as Record<keyof GearItemRow, SQL>;

const isInTrip = eq(gearItems.tripId, sql.placeholder("tripId"));
const isListed = and(isInTrip, not(gearItems.deleted));

function buildInsert(executor: Executor, rows: (GearItemRow | typeof rowPlaceholders)[]) {
  // Counting in RETURNING saves a round trip. The subquery sees the table before the insert.
  return executor
    .insert(gearItems)
    .values(rows)
    .onConflictDoNothing()
    .returning({ previousCount: executor.$count(gearItems, isListed) });
}

const insertItemQuery = definePreparedQuery(executor =>
  buildInsert(executor, [rowPlaceholders]).prepare("insert_gear_item"),
);

const updateItemQuery = definePreparedQuery(executor =>
  executor
    .update(gearItems)
    .set(rowPlaceholders)
    .where(eq(gearItems.id, sql.placeholder("id")))
    .prepare("update_gear_item"),
);

const findItemQuery = definePreparedQuery(executor =>
  executor
    .select()
    .from(gearItems)
    .where(and(isInTrip, eq(gearItems.id, sql.placeholder("itemId"))))
    .prepare("find_gear_item"),
);

const findListQuery = definePreparedQuery(executor =>
  executor
    .select()
    .from(gearItems)
    .where(isListed)
    .orderBy(gearItems.createdStamp, gearItems.id)
    .prepare("find_gear_list"),
);

/** Skips each row whose id exists. `previousCount` is the trip's item count, or 0 if all do. */
export async function insertGearItems(
  tx: Executor,
  tripId: string,
  rows: GearItemRow[],
): Promise<{ insertedCount: number; previousCount: number }> {
  const results =
    rows.length === 1
      ? await insertItemQuery(tx).execute(rows[0])
      : await buildInsert(tx, rows).execute({ tripId });
  return { insertedCount: results.length, previousCount: results[0]?.previousCount ?? 0 };
}

export async function updateGearItem(tx: Executor, row: GearItemRow): Promise<void> {
  await updateItemQuery(tx).execute(row);
}

/** Also finds a tombstone. */
export async function findGearItem(
  executor: Executor,
  tripId: string,
  itemId: string,
): Promise<GearItemRow | undefined> {
  const [row] = await findItemQuery(executor).execute({ tripId, itemId });
  return row;
}

export function findGearItems(
  executor: Executor,
  tripId: string,
  itemIds: string[],
): Promise<GearItemRow[]> {
  return executor
    .select()
    .from(gearItems)
    .where(and(eq(gearItems.tripId, tripId), inArray(gearItems.id, itemIds)))
    .orderBy(gearItems.createdStamp);
}

export function findGearList(executor: Executor, tripId: string): Promise<GearItemRow[]> {
  return findListQuery(executor).execute({ tripId });
}

/** Returns the items that `memberId` has claimed or, if everyone brings them, ticked. */
export function findMemberGear(
  executor: Executor,
  tripId: string,
  memberId: string,
): Promise<GearItemRow[]> {
  return executor
    .select()
    .from(gearItems)
    .where(
      and(
        eq(gearItems.tripId, tripId),
        or(eq(gearItems.assigneeId, memberId), arrayContains(gearItems.packedBy, [memberId])),
      ),
    );
}

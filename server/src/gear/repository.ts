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
import type { Database, Executor } from "../database/connection";
import { defineListQuery } from "../database/listQuery";
import { definePreparedQuery } from "../database/preparedQuery";
import { memberships } from "../members/models";
import { profiles } from "../profiles/models";
import { type GearItemRow, gearItems } from "./models";

const columns = getTableColumns(gearItems);
const { claimedAt: _claimedAt, ...listedColumns } = columns;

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
    .select({ ...columns, assigneeName: profiles.displayName })
    .from(gearItems)
    .leftJoin(profiles, eq(profiles.id, gearItems.assigneeId))
    .where(and(isInTrip, eq(gearItems.id, sql.placeholder("itemId"))))
    .prepare("find_gear_item"),
);

const findListQuery = defineListQuery("find_gear_list", executor =>
  executor
    .select(listedColumns)
    .from(gearItems)
    .innerJoin(memberships, eq(memberships.tripId, gearItems.tripId))
    .where(
      and(
        isListed,
        eq(memberships.userId, sql.placeholder("userId")),
        eq(memberships.status, "joined"),
      ),
    )
    .orderBy(gearItems.createdStamp, gearItems.id),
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

type GearItemRowWithAssignee = GearItemRow & { assigneeName: string | null };

/** Also finds a tombstone. */
export async function findGearItem(
  executor: Executor,
  tripId: string,
  itemId: string,
): Promise<GearItemRowWithAssignee | undefined> {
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

/** Returns no rows unless `userId` has joined the trip. */
export function findGearList(
  db: Database,
  tripId: string,
  userId: string,
): Promise<Omit<GearItemRow, "claimedAt">[]> {
  return findListQuery(db, { tripId, userId });
}

/** Returns the items that `userId` has claimed or, if everyone brings them, ticked. */
export function findMemberGear(
  executor: Executor,
  tripId: string,
  userId: string,
): Promise<GearItemRow[]> {
  return executor
    .select()
    .from(gearItems)
    .where(
      and(
        eq(gearItems.tripId, tripId),
        or(eq(gearItems.assigneeId, userId), arrayContains(gearItems.packedBy, [userId])),
      ),
    );
}

import {
  and,
  arrayContains,
  count,
  eq,
  getTableColumns,
  inArray,
  not,
  or,
  type SQL,
  sql,
} from "drizzle-orm";
import type { Executor } from "../database/connection";
import { definePreparedQuery, type PreparedQuery } from "../database/preparedQuery";
import { buildExcludedValues } from "../database/upsert";
import { type GearItemRow, gearItems } from "./models";

const columns = Object.entries(getTableColumns(gearItems));

/** Reads the JSON array `rows` as a table, so that one prepared statement takes any number. */
const rowsFromJson = sql`select * from json_to_recordset(${sql.placeholder("rows")}) as item(${sql.join(
  columns.map(([key, column]) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`),
  sql`, `,
)})`;

const isInTrip = eq(gearItems.tripId, sql.placeholder("tripId"));
const isListed = and(isInTrip, not(gearItems.deleted));

const countItemsQuery = definePreparedQuery(executor =>
  executor
    .select({ itemCount: count() })
    .from(gearItems)
    .where(isListed)
    .prepare("count_gear_items"),
);

const insertItemsQuery = definePreparedQuery(executor =>
  executor
    .insert(gearItems)
    .select(rowsFromJson)
    .onConflictDoNothing()
    .prepare("insert_gear_items"),
);

// An upsert always finds its rows by the primary key, whatever plan is cached.
const updateItemsQuery = definePreparedQuery(executor =>
  executor
    .insert(gearItems)
    .select(rowsFromJson)
    .onConflictDoUpdate({
      target: gearItems.id,
      set: buildExcludedValues(gearItems),
    })
    .prepare("update_gear_items"),
);

function defineItemsQuery(name: string, condition: SQL | undefined): PreparedQuery<GearItemRow[]> {
  return definePreparedQuery(executor =>
    executor
      .select()
      .from(gearItems)
      .where(condition)
      .orderBy(gearItems.createdStamp, gearItems.id)
      .prepare(name),
  );
}

const findListQuery = defineItemsQuery("find_gear_list", isListed);
const findItemQuery = defineItemsQuery(
  "find_gear_item",
  and(isInTrip, eq(gearItems.id, sql.placeholder("itemId"))),
);
const findPartsQuery = defineItemsQuery(
  "find_gear_parts",
  and(isListed, eq(gearItems.createdStamp, sql.placeholder("createdStamp"))),
);

export async function countGearItems(executor: Executor, tripId: string): Promise<number> {
  const [row] = await countItemsQuery(executor).execute({ tripId });
  return row?.itemCount ?? 0;
}

/** Skips each row whose id exists, and returns the number inserted. */
export async function insertGearItems(tx: Executor, rows: GearItemRow[]): Promise<number> {
  const { rowCount } = await insertItemsQuery(tx).execute({ rows: JSON.stringify(rows) });
  return rowCount ?? 0;
}

export async function updateGearItems(tx: Executor, rows: GearItemRow[]): Promise<void> {
  await updateItemsQuery(tx).execute({ rows: JSON.stringify(rows) });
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

/** Also finds tombstones. */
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

/** Returns the rows into which the item created at `createdStamp` is split. */
export function findGearParts(
  executor: Executor,
  tripId: string,
  createdStamp: number,
): Promise<GearItemRow[]> {
  return findPartsQuery(executor).execute({ tripId, createdStamp });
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

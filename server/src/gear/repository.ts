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
import { selectJsonRows } from "../database/jsonRows";
import { definePreparedQuery, type PreparedQuery } from "../database/preparedQuery";
import { buildExcludedValues } from "../database/upsert";
import { trips } from "../tripCore/models";
import { type GearItemRow, gearItems } from "./models";

const columns = Object.entries(getTableColumns(gearItems));

/** Reads the JSON array `rows` as a table, so that one prepared statement takes any number. */
const rowsFromJson = sql`select * from json_to_recordset(${sql.placeholder("rows")}) as item(${sql.join(
  columns.map(([key, column]) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`),
  sql`, `,
)})`;

const isInTrip = eq(gearItems.tripId, sql.placeholder("tripId"));
const isListed = and(isInTrip, not(gearItems.deleted));

const insertItemsQuery = definePreparedQuery(executor => {
  const inserted = executor
    .$with("inserted")
    .as(
      executor
        .insert(gearItems)
        .select(rowsFromJson)
        .onConflictDoNothing()
        .returning({ id: gearItems.id }),
    );
  // A statement does not see its own rows in the table, so `earlierCount` excludes them.
  return executor
    .with(inserted)
    .select({ insertedCount: count(), earlierCount: executor.$count(gearItems, isListed) })
    .from(inserted)
    .prepare("insert_gear_items");
});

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

// As one JSON value, which Node parses much faster than the driver and Drizzle map rows.
const findListQuery = definePreparedQuery(executor => {
  const source = sql`${gearItems} where ${isListed} order by ${gearItems.createdStamp}, ${gearItems.id}`;
  return executor
    .select({ rows: selectJsonRows(getTableColumns(gearItems), source) as SQL<GearItemRow[]> })
    .from(trips)
    .where(eq(trips.id, sql.placeholder("tripId")))
    .prepare("find_gear_list");
});
const findItemQuery = defineItemsQuery(
  "find_gear_item",
  and(isInTrip, eq(gearItems.id, sql.placeholder("itemId"))),
);
const findPartsQuery = defineItemsQuery(
  "find_gear_parts",
  and(isListed, eq(gearItems.createdStamp, sql.placeholder("createdStamp"))),
);

/** Skips each row whose id exists. `earlierCount` is the length of the trip's list before. */
export async function insertGearItems(
  tx: Executor,
  tripId: string,
  rows: GearItemRow[],
): Promise<{ insertedCount: number; earlierCount: number }> {
  const [counts] = await insertItemsQuery(tx).execute({ tripId, rows: JSON.stringify(rows) });
  return counts ?? { insertedCount: 0, earlierCount: 0 };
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

export async function findGearList(executor: Executor, tripId: string): Promise<GearItemRow[]> {
  const [list] = await findListQuery(executor).execute({ tripId });
  return list?.rows ?? [];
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

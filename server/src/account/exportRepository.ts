import type { KindName } from "@trailmuster/contract/kinds";
import { and, eq, getTableColumns } from "drizzle-orm";
import type { Executor } from "../database/connection";
import type { ServerKind } from "../tripCore/kind";
import { memberships } from "../tripCore/models";

/** Returns the records of `kind` that its `dataExport` selects for the user, in all their trips. */
export async function findExportedRecords(
  executor: Executor,
  { table, lookups, toRecord, dataExport }: ServerKind<KindName>,
  userId: string,
): Promise<object[]> {
  const query = executor
    .select({ ...getTableColumns(table), ...lookups })
    .from(table)
    .where(and(eq(memberships.userId, userId), dataExport.filter))
    .orderBy(table.tripId, table.stamp)
    .$dynamic();
  if (table !== memberships) query.innerJoin(memberships, eq(memberships.tripId, table.tripId));
  return (await query).map(toRecord);
}

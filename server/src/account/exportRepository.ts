import type { KindName } from "@trailmuster/contract/kinds";
import { and, eq, getTableColumns, inArray, type SQL, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { activities } from "../activity/models";
import { messages } from "../chat/models";
import type { Executor } from "../database/connection";
import { permits } from "../permits/models";
import type { RecordTable, ServerKind } from "../tripCore/kind";
import { memberships } from "../tripCore/models";
import type { AccountTable } from "./accountTables";

export type ExportedRecord = Record<string, unknown>;

const departures = alias(activities, "departures");

function matchChangeAfterDeparture(table: RecordTable): SQL<boolean> {
  return sql`${memberships.status} <> 'joined' and not exists (
    select from ${activities} ${departures}
    where ${departures.tripId} = ${memberships.tripId}
      and ${departures.stamp} >= ${table.stamp}
      and ${departures.action} ->> 'type' in ('member.left', 'member.removed')
      and ${departures.action} ->> 'memberId' = ${memberships.id}::text)`;
}

/** Returns the records of `kind` that its `dataExport` selects for the user, in all their trips. */
export async function findExportedRecords(
  executor: Executor,
  { table, lookups, toRecord, dataExport }: ServerKind<KindName>,
  userId: string,
): Promise<ExportedRecord[]> {
  const isOwnRow = table === memberships;
  const isChangedLater = isOwnRow ? sql<boolean>`false` : matchChangeAfterDeparture(table);
  const query = executor
    .select({ ...getTableColumns(table), ...lookups, isChangedLater, ownMemberId: memberships.id })
    .from(table)
    .where(and(eq(memberships.userId, userId), dataExport.filter))
    .orderBy(table.tripId, table.stamp)
    .$dynamic();
  if (!isOwnRow) query.innerJoin(memberships, eq(memberships.tripId, table.tripId));
  const rows = await query;
  return rows.map(row => {
    const record: ExportedRecord = { ...toRecord(row), ...dataExport.redactedFields };
    if (!row.isChangedLater) return record;
    if (dataExport.includesLaterChanges) return { ...record, note: undefined };
    const { id, tripId, createdBy } = record;
    return { id, tripId, createdBy, ...dataExport.getOwnFields?.(toRecord(row), row.ownMemberId) };
  });
}

export function findAccountRows(
  executor: Executor,
  { table, userColumn, membershipJoin, omittedColumns = [] }: AccountTable,
  userId: string,
): Promise<ExportedRecord[]> {
  const columns = Object.entries(getTableColumns(table)).filter(
    ([, column]) => !omittedColumns.includes(column),
  );
  const query = executor
    .select(Object.fromEntries(columns))
    .from(table)
    .where(eq(userColumn, userId))
    .$dynamic();
  if (membershipJoin) query.innerJoin(memberships, membershipJoin);
  return query;
}

/** Reactions are stored on other people's messages, which the download leaves out. */
export async function findReactions(executor: Executor, userId: string): Promise<ExportedRecord[]> {
  const { rows } = await executor.execute(sql`
    select ${messages.tripId} as "tripId", ${messages.id} as "messageId", entry.key as reaction
    from ${memberships}
    join ${messages} on ${messages.tripId} = ${memberships.tripId}
    cross join jsonb_each(${messages.reactions}) as entry
    where ${memberships.userId} = ${userId} and entry.value ? ${memberships.id}::text`);
  return rows;
}

export async function findPermitNames(
  executor: Executor,
  permitIds: string[],
): Promise<Map<unknown, string>> {
  const rows = await executor
    .select({ id: permits.id, name: permits.name })
    .from(permits)
    .where(inArray(permits.id, permitIds));
  return new Map(rows.map(row => [row.id, row.name]));
}

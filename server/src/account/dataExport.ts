import type { AppContext } from "../core/context";
import { toInstant } from "../database/columns";
import type { Executor } from "../database/connection";
import { SERVER_KINDS } from "../feed/kinds";
import { findProfile, findUserAvatar } from "../profiles/repository";
import { getProfile } from "../profiles/service";
import { toTrip } from "../trips/models";
import { findJoinedTrips } from "../trips/repository";
import { ACCOUNT_TABLES } from "./accountTables";
import {
  type ExportedRecord,
  findAccountRows,
  findExportedRecords,
  findPermitNames,
  findReactions,
} from "./exportRepository";

async function attachPermitNames(
  executor: Executor,
  records: ExportedRecord[],
): Promise<ExportedRecord[]> {
  const permitIds = records.map(record => record.permitId).filter(id => typeof id === "string");
  if (permitIds.length === 0) return records;
  const permitNames = await findPermitNames(executor, [...new Set(permitIds)]);
  return records.map(record => ({ ...record, permitName: permitNames.get(record.permitId) }));
}

/** The document behind "Download my data". It holds no credential and nobody else's messages. */
export async function buildDataExport(context: AppContext, userId: string): Promise<object> {
  const { db, clock } = context;
  const avatar = await findUserAvatar(db, userId);
  const profileRow = await findProfile(db, userId);
  const lists: Record<string, ExportedRecord[]> = {};
  for (const kind of Object.values(SERVER_KINDS)) {
    const records = await findExportedRecords(db, kind, userId);
    lists[kind.dataExport.key] = await attachPermitNames(db, records);
  }
  for (const [key, table] of Object.entries(ACCOUNT_TABLES)) {
    lists[key] = await attachPermitNames(db, await findAccountRows(db, table, userId));
  }
  return {
    exportedAt: toInstant(clock.now()),
    profile: {
      ...(await getProfile(context, userId)),
      termsAcceptedAt: profileRow?.termsAcceptedAt,
    },
    trips: (await findJoinedTrips(db, userId)).map(toTrip),
    ...lists,
    reactions: await findReactions(db, userId),
    avatar: avatar ? `data:image/jpeg;base64,${avatar.jpeg.toString("base64")}` : null,
  };
}

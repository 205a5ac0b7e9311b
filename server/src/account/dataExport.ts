import { findAlerts } from "../alerts/repository";
import type { AppContext } from "../core/context";
import { toInstant } from "../database/columns";
import { SERVER_KINDS } from "../feed/kinds";
import { findUserAvatar } from "../profiles/repository";
import { getProfile } from "../profiles/service";
import { toTrip } from "../trips/models";
import { findJoinedTrips } from "../trips/repository";
import { findWatchRows } from "../watch/repository";
import { findExportedRecords } from "./exportRepository";

/** The document behind "Download my data". It holds no credential and nobody else's messages. */
export async function buildDataExport(context: AppContext, userId: string): Promise<object> {
  const { db, clock } = context;
  const avatar = await findUserAvatar(db, userId);
  const tripRecords: Record<string, object[]> = {};
  for (const kind of Object.values(SERVER_KINDS)) {
    tripRecords[kind.dataExport.key] = await findExportedRecords(db, kind, userId);
  }
  return {
    exportedAt: toInstant(clock.now()),
    profile: await getProfile(context, userId),
    trips: (await findJoinedTrips(db, userId)).map(toTrip),
    ...tripRecords,
    watchlist: await findWatchRows(db, userId),
    alerts: await findAlerts(db, userId),
    avatar: avatar ? `data:image/jpeg;base64,${avatar.jpeg.toString("base64")}` : null,
  };
}

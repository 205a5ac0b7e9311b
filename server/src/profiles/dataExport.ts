import { findAlerts } from "../alerts/repository";
import type { AppContext } from "../core/context";
import { toInstant } from "../database/columns";
import { findWatchRows } from "../watch/repository";
import { findTripRecordsOfUser } from "./exportRepository";
import { findUserAvatar } from "./repository";
import { getProfile } from "./service";

/** The document behind "Download my data". It holds no credential and nobody else's messages. */
export async function buildDataExport(context: AppContext, userId: string): Promise<object> {
  const { db, clock } = context;
  const avatar = await findUserAvatar(db, userId);
  return {
    exportedAt: toInstant(clock.now()),
    profile: await getProfile(context, userId),
    ...(await findTripRecordsOfUser(db, userId)),
    watchlist: await findWatchRows(db, userId),
    alerts: await findAlerts(db, userId),
    avatar: avatar ? `data:image/jpeg;base64,${avatar.jpeg.toString("base64")}` : null,
  };
}

import type { Activity } from "@trailmuster/contract/activity";
import { createNotFoundError } from "@trailmuster/contract/errors";
import type { Caller } from "../core/caller";
import type { AppContext } from "../core/context";
import { requireTripAccess } from "../tripCore/access";
import { toActivity } from "./models";
import { findActivity, findActivityPage } from "./repository";

export async function listActivity(
  { db }: AppContext,
  caller: Caller,
  tripId: string,
  beforeId: string | undefined,
): Promise<Activity[]> {
  await requireTripAccess(db, tripId, caller.userId);
  const cursor = beforeId ? await findActivity(db, tripId, beforeId) : undefined;
  if (beforeId && !cursor) throw createNotFoundError("That activity couldn't be found.");
  const rows = await findActivityPage(db, tripId, cursor?.createdStamp ?? Number.MAX_SAFE_INTEGER);
  return rows.map(toActivity);
}

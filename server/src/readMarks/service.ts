import { NEWS_DELAYS } from "@trailmuster/contract/notices";
import type { ReadMarkInput } from "@trailmuster/contract/readMarks";
import type { Caller } from "../core/caller";
import type { AppContext } from "../core/context";
import { toInstant } from "../database/columns";
import { announceAccountChange } from "../profiles/accountChannel";
import { requireTripAccess } from "../tripCore/access";
import { advanceNewsCheck } from "../tripCore/repository";
import type { Stamped } from "../tripCore/writeTrip";
import { advanceReadMark, findReadMark } from "./repository";

export async function saveReadMark(
  { db, clock }: AppContext,
  caller: Caller,
  tripId: string,
  { stamp, activityStamp = stamp }: ReadMarkInput,
): Promise<Stamped<undefined>> {
  const { userId } = caller;
  const { latestStamp } = await requireTripAccess(db, tripId, userId);
  const previous = await findReadMark(db, tripId, userId);
  const row = {
    tripId,
    userId,
    // A mark past `latestStamp` would hide messages that are not written yet.
    chatStamp: Math.min(stamp, latestStamp),
    activityStamp: Math.min(activityStamp, latestStamp),
    openedAt: toInstant(clock.now()),
  };
  await advanceReadMark(db, row);
  // Opening the trip ends the pause after a catch-up.
  await advanceNewsCheck(db, tripId, toInstant(clock.now() + NEWS_DELAYS.catchUpMs));
  if (row.chatStamp > previous.stamp || row.activityStamp > previous.activityStamp) {
    const readMark = {
      stamp: Math.max(row.chatStamp, previous.stamp),
      activityStamp: Math.max(row.activityStamp, previous.activityStamp),
    };
    await announceAccountChange(db, [userId], caller, {
      type: "readMark.changed",
      tripId,
      readMark,
    });
  }
  return { result: undefined, stamp: latestStamp };
}

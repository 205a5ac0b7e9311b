import type { NotificationLevel } from "@trailmuster/contract/notices";
import type { Caller } from "../core/caller";
import type { AppContext } from "../core/context";
import { announceAccountChange } from "../profiles/accountChannel";
import { saveNotificationLevel } from "../profiles/notificationLevels/repository";
import { type Stamped, writeTripWithoutResult } from "../tripCore/writeTrip";

/** Takes no stamp, so the crew cannot tell that anything changed. */
export function setNotificationLevel(
  context: AppContext,
  caller: Caller,
  tripId: string,
  level: NotificationLevel,
): Promise<Stamped<undefined>> {
  return writeTripWithoutResult(context, caller, tripId, async ({ tx }) => {
    await saveNotificationLevel(tx, { tripId, userId: caller.userId, level });
    await announceAccountChange(tx, [caller.userId], caller);
  });
}

import { deleteOldAlerts } from "../alerts/service";
import { deleteExpiredCodes } from "../auth/codes";
import { deleteExpiredLinks } from "../auth/links";
import { deleteExpiredSessions } from "../auth/sessions";
import { deleteOldSequences } from "../calendar/service";
import type { AppContext } from "../core/context";
import { deleteExpiredRateLimits } from "../core/rateLimit";
import { deleteOldGroupLinks } from "../groupLinks/service";
import { deleteExpiredIdempotencyKeys } from "../idempotency/service";
import { deleteOldTripCodes } from "../invites/deletedTrips";
import { deleteOldNotices } from "../notices/service";
import { deleteOldStampGaps } from "../tripCore/stamps";

export async function deleteExpiredRows(context: AppContext): Promise<void> {
  await deleteExpiredCodes(context);
  await deleteExpiredLinks(context);
  await deleteExpiredSessions(context);
  await deleteExpiredRateLimits(context);
  await deleteExpiredIdempotencyKeys(context);
  await deleteOldStampGaps(context);
  await deleteOldTripCodes(context);
  await deleteOldGroupLinks(context);
  await deleteOldAlerts(context);
  await deleteOldNotices(context);
  await deleteOldSequences(context);
}

import { deleteOldAlerts } from "../alerts/service";
import { deleteExpiredCodes } from "../auth/codes";
import { deleteExpiredLinks } from "../auth/links";
import { deleteExpiredSessions } from "../auth/sessions";
import type { AppContext } from "../core/context";
import { deleteExpiredRateLimits } from "../core/rateLimit";
import { deleteExpiredIdempotencyKeys } from "../idempotency/service";
import { deleteOldStampGaps } from "../tripCore/stamps";

export async function deleteExpiredRows(context: AppContext): Promise<void> {
  await deleteExpiredCodes(context);
  await deleteExpiredLinks(context);
  await deleteExpiredSessions(context);
  await deleteExpiredRateLimits(context);
  await deleteExpiredIdempotencyKeys(context);
  await deleteOldStampGaps(context);
  await deleteOldAlerts(context);
}

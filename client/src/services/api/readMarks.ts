import type { ReadMark } from "@trailmuster/contract/readMarks";
import type { ApiClient } from "./client";

export async function sendReadMark(
  api: ApiClient,
  tripId: string,
  { stamp, activityStamp }: ReadMark,
): Promise<void> {
  await api.request({
    method: "PUT",
    url: `/trips/${tripId}/seen`,
    data: { stamp, activityStamp },
  });
}

import {
  type MemberDetails,
  memberDetailsSchema,
  type RemovalOptions,
} from "@trailmuster/contract/members";
import type { ApiClient } from "./client";

/** `personId` is a member id or a user id. Leaves the trip if it is the caller's. */
export async function removeMember(
  api: ApiClient,
  tripId: string,
  personId: string,
  params: Partial<RemovalOptions> = {},
): Promise<void> {
  await api.request({ method: "DELETE", url: `/trips/${tripId}/members/${personId}`, params });
}

export async function transferOrganizer(
  api: ApiClient,
  tripId: string,
  personId: string,
): Promise<void> {
  await api.request({
    method: "PUT",
    url: `/trips/${tripId}/organizer`,
    data: { userId: personId },
  });
}

/** Resolves to what the user last told a crew about themselves. */
export function fetchLatestDetails(api: ApiClient): Promise<MemberDetails> {
  return api.request({ url: "/me/details", schema: memberDetailsSchema });
}

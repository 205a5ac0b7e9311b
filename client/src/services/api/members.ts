import type { ApiClient } from "./client";

/** `personId` is a member id or a user id. Leaves the trip if it is the caller's. */
export async function removeMember(
  api: ApiClient,
  tripId: string,
  personId: string,
): Promise<void> {
  await api.request({ method: "DELETE", url: `/trips/${tripId}/members/${personId}` });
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

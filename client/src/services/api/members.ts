import type { ApiClient } from "./client";

/** Leaves the trip if `userId` is the caller's. */
export async function removeMember(api: ApiClient, tripId: string, userId: string): Promise<void> {
  await api.request({ method: "DELETE", url: `/trips/${tripId}/members/${userId}` });
}

export async function transferOrganizer(
  api: ApiClient,
  tripId: string,
  userId: string,
): Promise<void> {
  await api.request({ method: "PUT", url: `/trips/${tripId}/organizer`, data: { userId } });
}

import type { ApiClient } from "./api";

export async function deleteTrip(api: ApiClient, tripId: string): Promise<void> {
  await api.request({ method: "DELETE", url: `/trips/${tripId}` });
}

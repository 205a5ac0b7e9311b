import { type TripChanges, tripChangesSchema } from "@trailmuster/contract/events";
import { type Message, messageSchema } from "@trailmuster/contract/messages";
import { createListSchema } from "@trailmuster/contract/primitives";
import { type TripSummary, tripSummarySchema } from "@trailmuster/contract/trips";
import type { ApiClient } from "./client";

const tripListSchema = createListSchema(tripSummarySchema);
const messageListSchema = createListSchema(messageSchema);

export async function fetchTripSummaries(api: ApiClient): Promise<TripSummary[]> {
  const { items } = await api.request({ url: "/trips", schema: tripListSchema });
  return items;
}

/** Without `since`, returns the whole trip. */
export function fetchTripChanges(
  api: ApiClient,
  tripId: string,
  since?: number,
): Promise<TripChanges> {
  // `tripId` can come from a link.
  const url = `/trips/${encodeURIComponent(tripId)}/changes`;
  return api.request({ url, params: { since }, schema: tripChangesSchema });
}

export async function fetchMessagesBefore(
  api: ApiClient,
  tripId: string,
  messageId: string,
): Promise<Message[]> {
  const { items } = await api.request({
    url: `/trips/${tripId}/messages`,
    params: { before: messageId },
    schema: messageListSchema,
  });
  return items;
}

export async function deleteTrip(api: ApiClient, tripId: string): Promise<void> {
  await api.request({ method: "DELETE", url: `/trips/${tripId}` });
}

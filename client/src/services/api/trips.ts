import {
  type SnapshotPage,
  snapshotPageSchema,
  type TripChanges,
  tripChangesSchema,
} from "@trailmuster/contract/events";
import { KINDS, type PagedKindName, type RecordOf } from "@trailmuster/contract/kinds";
import { createListSchema } from "@trailmuster/contract/primitives";
import { type TripSummary, tripSummarySchema } from "@trailmuster/contract/trips";
import type { ApiClient } from "./client";

const tripListSchema = createListSchema(tripSummarySchema);

export async function fetchTripSummaries(api: ApiClient): Promise<TripSummary[]> {
  const { items } = await api.request({ url: "/trips", schema: tripListSchema });
  return items;
}

/** Without `cursor`, returns the first page of the whole trip. */
export function fetchSnapshotPage(
  api: ApiClient,
  tripId: string,
  cursor: string | null | undefined,
  signal: AbortSignal,
): Promise<SnapshotPage> {
  // `tripId` can come from a link.
  const url = `/trips/${encodeURIComponent(tripId)}/snapshot`;
  return api.request({ url, params: { cursor }, schema: snapshotPageSchema, signal });
}

export function fetchTripChanges(
  api: ApiClient,
  tripId: string,
  since: number,
): Promise<TripChanges> {
  const url = `/trips/${tripId}/changes`;
  return api.request({ url, params: { since }, schema: tripChangesSchema });
}

export async function fetchPageBefore(
  api: ApiClient,
  tripId: string,
  name: PagedKindName,
  recordId: string,
): Promise<RecordOf<PagedKindName>[]> {
  const { items } = await api.request({
    url: `/trips/${tripId}/${name}`,
    params: { before: recordId },
    schema: createListSchema(KINDS[name].schema),
  });
  return items;
}

export async function deleteTrip(api: ApiClient, tripId: string): Promise<void> {
  await api.request({ method: "DELETE", url: `/trips/${tripId}` });
}

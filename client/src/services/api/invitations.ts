import {
  type EarlierCrew,
  earlierCrewSchema,
  type Invitation,
  invitationSchema,
} from "@trailmuster/contract/invitations";
import { createListSchema } from "@trailmuster/contract/primitives";
import type { ApiClient } from "./client";

export async function fetchEarlierCrews(api: ApiClient, tripId: string): Promise<EarlierCrew[]> {
  const schema = createListSchema(earlierCrewSchema);
  return (await api.request({ url: `/trips/${tripId}/earlier-crews`, schema })).items;
}

export async function sendInvitations(
  api: ApiClient,
  tripId: string,
  userIds: string[],
): Promise<void> {
  await api.request({ method: "POST", url: `/trips/${tripId}/invitations`, data: { userIds } });
}

export async function fetchInvitations(api: ApiClient): Promise<Invitation[]> {
  const schema = createListSchema(invitationSchema);
  return (await api.request({ url: "/invitations", schema, retry: false })).items;
}

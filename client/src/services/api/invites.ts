import {
  type Invite,
  type InvitePreview,
  inviteAnswerSchema,
  invitePreviewSchema,
  inviteSchema,
} from "@trailmuster/contract/invites";
import { createListSchema } from "@trailmuster/contract/primitives";
import type { ApiClient } from "./client";

const inviteListSchema = createListSchema(inviteSchema);

export async function fetchInvites(api: ApiClient, tripId: string): Promise<Invite[]> {
  const { items } = await api.request({
    url: `/trips/${tripId}/invites`,
    schema: inviteListSchema,
  });
  return items;
}

/** Creates one invite per label, or a single unnamed invite if `labels` is empty. */
export async function createInvites(
  api: ApiClient,
  tripId: string,
  labels: string[],
): Promise<Invite[]> {
  const url = `/trips/${tripId}/invites`;
  if (labels.length === 0) {
    return [await api.request({ method: "POST", url, data: {}, schema: inviteSchema })];
  }
  const { items } = await api.request({
    method: "POST",
    url: `${url}/batch`,
    data: { labels },
    schema: inviteListSchema,
  });
  return items;
}

export async function revokeInvite(
  api: ApiClient,
  tripId: string,
  inviteId: string,
): Promise<void> {
  await api.request({ method: "DELETE", url: `/trips/${tripId}/invites/${inviteId}` });
}

export function fetchInvitePreview(api: ApiClient, code: string): Promise<InvitePreview> {
  return api.request({ url: `/invites/${code}`, schema: invitePreviewSchema });
}

export function answerInvite(
  api: ApiClient,
  code: string,
  answer: "accept" | "decline",
): Promise<{ tripId: string }> {
  return api.request({
    method: "POST",
    url: `/invites/${code}/${answer}`,
    schema: inviteAnswerSchema,
  });
}

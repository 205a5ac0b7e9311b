import {
  type Invite,
  type InvitePreview,
  type InviteSummary,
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

/** Whoever accepts the invite takes over the guest. */
export function createGuestInvite(
  api: ApiClient,
  tripId: string,
  guestId: string,
): Promise<Invite> {
  const url = `/trips/${tripId}/invites`;
  return api.request({ method: "POST", url, data: { guestId }, schema: inviteSchema });
}

/** Resolves to the invite that replaces it. */
export function resendInvite(api: ApiClient, { id, tripId }: InviteSummary): Promise<Invite> {
  const url = `/trips/${tripId}/invites/${id}/resend`;
  return api.request({ method: "POST", url, schema: inviteSchema });
}

/** Rejects with the reason if the code is unknown or has ended. Needs no session. */
export async function checkInvite(api: ApiClient, code: string): Promise<void> {
  await api.request({ url: `/invites/${code}/status` });
}

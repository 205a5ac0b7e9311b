import {
  type GroupLink,
  groupLinkSchema,
  type JoinPreview,
  joinPreviewSchema,
} from "@trailmuster/contract/groupLinks";
import { inviteAnswerSchema } from "@trailmuster/contract/invites";
import type { Rsvp } from "@trailmuster/contract/members";
import { type TripPreview, tripPreviewSchema } from "@trailmuster/contract/tripPreview";
import type { ApiClient } from "./client";
import { catchNotFound } from "./transport";

/** Resolves to null if the trip's link is off. */
export function fetchGroupLink(api: ApiClient, tripId: string): Promise<GroupLink | null> {
  return api
    .request({ url: `/trips/${tripId}/link`, schema: groupLinkSchema })
    .catch(catchNotFound);
}

export function replaceGroupLink(api: ApiClient, tripId: string): Promise<GroupLink> {
  return api.request({ method: "PUT", url: `/trips/${tripId}/link`, schema: groupLinkSchema });
}

/** Keeps a link that another device turned on, because it may have been shared. */
export async function turnOnGroupLink(api: ApiClient, tripId: string): Promise<GroupLink> {
  return (await fetchGroupLink(api, tripId)) ?? replaceGroupLink(api, tripId);
}

export async function turnOffGroupLink(api: ApiClient, tripId: string): Promise<void> {
  await api.request({ method: "DELETE", url: `/trips/${tripId}/link` });
}

/** Needs no session. */
export function fetchLinkPreview(api: ApiClient, token: string): Promise<TripPreview> {
  return api.request({ url: `/links/${encodeURIComponent(token)}`, schema: tripPreviewSchema });
}

export function fetchJoinPreview(api: ApiClient, token: string): Promise<JoinPreview> {
  return api.request({
    url: `/links/${encodeURIComponent(token)}/join`,
    schema: joinPreviewSchema,
  });
}

export function joinByLink(api: ApiClient, token: string, rsvp: Rsvp): Promise<{ tripId: string }> {
  return api.request({
    method: "POST",
    url: `/links/${encodeURIComponent(token)}/join`,
    data: { rsvp },
    schema: inviteAnswerSchema,
  });
}

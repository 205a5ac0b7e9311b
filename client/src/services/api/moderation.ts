import type { MessageReport } from "@trailmuster/contract/moderation";
import { type Profile, profileSchema } from "@trailmuster/contract/profiles";
import type { ApiClient } from "./client";

export async function reportMessage(
  api: ApiClient,
  { tripId, messageId, ...data }: MessageReport,
): Promise<void> {
  await api.request({ method: "POST", url: `/trips/${tripId}/messages/${messageId}/report`, data });
}

export function blockUser(api: ApiClient, userId: string): Promise<Profile> {
  return api.request({ method: "PUT", url: `/me/blocks/${userId}`, schema: profileSchema });
}

export function unblockUser(api: ApiClient, userId: string): Promise<Profile> {
  return api.request({ method: "DELETE", url: `/me/blocks/${userId}`, schema: profileSchema });
}

import { type Inbox, inboxSchema } from "@trailmuster/contract/inbox";
import type { ApiClient } from "./client";

export function fetchInbox(api: ApiClient, signal?: AbortSignal): Promise<Inbox> {
  return api.request({ url: "/alerts", schema: inboxSchema, signal });
}

export async function saveInboxSeenAt(api: ApiClient, seenAt: string): Promise<void> {
  await api.request({ method: "PUT", url: "/alerts/seen", data: { seenAt } });
}

/** A null `token` returns the user's alerts to e-mail. */
export async function savePushToken(api: ApiClient, token: string | null): Promise<void> {
  await api.request({ method: "PUT", url: "/me/push", data: { token } });
}

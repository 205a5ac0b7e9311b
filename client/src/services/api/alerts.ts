import { type Alert, alertSchema } from "@trailmuster/contract/alerts";
import { createListSchema } from "@trailmuster/contract/primitives";
import type { ApiClient } from "./client";

const alertListSchema = createListSchema(alertSchema);

export async function fetchAlerts(api: ApiClient, signal: AbortSignal): Promise<Alert[]> {
  const { items } = await api.request({ url: "/alerts", schema: alertListSchema, signal });
  return items;
}

/** A null `token` returns the user's alerts to e-mail. */
export async function savePushToken(api: ApiClient, token: string | null): Promise<void> {
  await api.request({ method: "PUT", url: "/me/push", data: { token } });
}

import { type Activity, activitySchema } from "@trailmuster/contract/activity";
import { createListSchema } from "@trailmuster/contract/primitives";
import type { ApiClient } from "./client";

const historySchema = createListSchema(activitySchema);

export async function fetchCostHistory(
  api: ApiClient,
  tripId: string,
  costId: string,
): Promise<Activity[]> {
  const url = `/trips/${tripId}/costs/${costId}/history`;
  const { items } = await api.request({ url, schema: historySchema });
  return items;
}

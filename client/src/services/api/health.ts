import type { ApiClient } from "./client";

export function checkHealth(api: ApiClient): Promise<void> {
  return api.request({ url: "/health" });
}

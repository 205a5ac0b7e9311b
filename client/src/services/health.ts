import type { ApiClient } from "./api";

export function checkHealth(api: ApiClient): Promise<void> {
  return api.request({ url: "/health" });
}

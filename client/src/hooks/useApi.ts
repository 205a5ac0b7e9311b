import { useSessionContext } from "@/contexts/SessionContext";
import type { ApiClient } from "@/services/api/client";

/** Returns the API client, which carries the session's token when there is one. */
export function useApi(): ApiClient {
  return useSessionContext().api;
}

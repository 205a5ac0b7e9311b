import { type SafetyLink, safetyLinkSchema } from "@trailmuster/contract/safety";
import type { ApiClient } from "./client";
import { catchNotFound } from "./transport";

function getLinkUrl(tripId: string): string {
  return `/trips/${tripId}/safety/link`;
}

/** Resolves to null if the caller's link is off. */
export function fetchSafetyLink(api: ApiClient, tripId: string): Promise<SafetyLink | null> {
  return api.request({ url: getLinkUrl(tripId), schema: safetyLinkSchema }).catch(catchNotFound);
}

export function createSafetyLink(api: ApiClient, tripId: string): Promise<SafetyLink> {
  return api.request({ method: "PUT", url: getLinkUrl(tripId), schema: safetyLinkSchema });
}

export function revokeSafetyLink(api: ApiClient, tripId: string): Promise<void> {
  return api.request({ method: "DELETE", url: getLinkUrl(tripId) });
}

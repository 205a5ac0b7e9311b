import { ApiError } from "@trailmuster/contract/errors";
import { type SafetyLink, safetyLinkSchema } from "@trailmuster/contract/safety";
import type { ApiClient } from "./client";

function getLinkUrl(tripId: string): string {
  return `/trips/${tripId}/safety/link`;
}

/** Resolves to null if the caller's link is off. */
export async function fetchSafetyLink(api: ApiClient, tripId: string): Promise<SafetyLink | null> {
  try {
    return await api.request({ url: getLinkUrl(tripId), schema: safetyLinkSchema });
  } catch (error) {
    if (error instanceof ApiError && error.code === "not_found") return null;
    throw error;
  }
}

export function createSafetyLink(api: ApiClient, tripId: string): Promise<SafetyLink> {
  return api.request({ method: "PUT", url: getLinkUrl(tripId), schema: safetyLinkSchema });
}

export function revokeSafetyLink(api: ApiClient, tripId: string): Promise<void> {
  return api.request({ method: "DELETE", url: getLinkUrl(tripId) });
}

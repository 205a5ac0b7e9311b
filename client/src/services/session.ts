import { type Profile, profileSchema } from "@trailmuster/contract/profiles";
import type { ApiClient } from "./api";

export function checkHealth(api: ApiClient): Promise<void> {
  return api.request({ url: "/health" });
}

export function fetchProfile(api: ApiClient): Promise<Profile> {
  return api.request({ url: "/me", schema: profileSchema });
}

export function revokeSession(api: ApiClient): Promise<void> {
  return api.request({ method: "POST", url: "/auth/sign-out", retry: false });
}

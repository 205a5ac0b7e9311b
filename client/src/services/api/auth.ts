import {
  type Credentials,
  type PasswordChange,
  type Session,
  sessionSchema,
} from "@trailmuster/contract/auth";
import { type Profile, profileSchema } from "@trailmuster/contract/profiles";
import type { ApiClient } from "./client";

export async function requestCode(api: ApiClient, email: string): Promise<void> {
  await api.request({ method: "POST", url: "/auth/start", data: { email } });
}

export function verifyCredentials(api: ApiClient, data: Credentials): Promise<Session> {
  return api.request({ method: "POST", url: "/auth/verify", data, schema: sessionSchema });
}

export function setPassword(api: ApiClient, data: PasswordChange): Promise<Profile> {
  return api.request({ method: "PUT", url: "/me/password", data, schema: profileSchema });
}

export function revokeSession(api: ApiClient): Promise<void> {
  return api.request({ method: "POST", url: "/auth/sign-out", retry: false });
}

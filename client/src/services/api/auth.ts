import {
  type CodeRequest,
  type Credentials,
  type PasswordChange,
  type Session,
  type SessionStatus,
  sessionSchema,
  sessionStatusSchema,
} from "@trailmuster/contract/auth";
import { IDEMPOTENCY_KEY_HEADER } from "@trailmuster/contract/http";
import { type Profile, profileSchema } from "@trailmuster/contract/profiles";
import type { ApiClient } from "./client";

export async function requestCode(api: ApiClient, data: CodeRequest): Promise<void> {
  await api.request({ method: "POST", url: "/auth/start", data });
}

export function verifyCredentials(
  api: ApiClient,
  data: Credentials,
  idempotencyKey?: string,
): Promise<Session> {
  const headers = idempotencyKey ? { [IDEMPOTENCY_KEY_HEADER]: idempotencyKey } : undefined;
  return api.request({ method: "POST", url: "/auth/verify", headers, data, schema: sessionSchema });
}

export function setPassword(api: ApiClient, data: PasswordChange): Promise<Profile> {
  return api.request({ method: "PUT", url: "/me/password", data, schema: profileSchema });
}

export function revokeSession(api: ApiClient): Promise<void> {
  return api.request({ method: "POST", url: "/auth/sign-out", retry: false });
}

export async function fetchSessionStatus(api: ApiClient): Promise<SessionStatus> {
  const { status } = await api.request({ url: "/auth/session", schema: sessionStatusSchema });
  return status;
}

import { type Profile, type ProfilePatch, profileSchema } from "@trailmuster/contract/profiles";
import * as z from "zod";
import type { ApiClient } from "./client";

export function fetchProfile(api: ApiClient): Promise<Profile> {
  return api.request({ url: "/me", schema: profileSchema });
}

export function editProfile(api: ApiClient, data: ProfilePatch): Promise<Profile> {
  return api.request({ method: "PATCH", url: "/me", data, schema: profileSchema });
}

export function uploadAvatar(api: ApiClient, bytes: ArrayBuffer): Promise<Profile> {
  return api.request({
    method: "PUT",
    url: "/me/avatar",
    headers: { "content-type": "application/octet-stream" },
    data: bytes,
    schema: profileSchema,
  });
}

export function removeAvatar(api: ApiClient): Promise<Profile> {
  return api.request({ method: "DELETE", url: "/me/avatar", schema: profileSchema });
}

export function fetchDataExport(api: ApiClient): Promise<object> {
  return api.request({ url: "/me/export", schema: z.looseObject({}) });
}

export async function deleteAccount(api: ApiClient): Promise<void> {
  await api.request({ method: "DELETE", url: "/me" });
}

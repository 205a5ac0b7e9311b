import { createLimitError } from "@trailmuster/contract/errors";
import {
  GEAR_LIST_SIZE_MESSAGE,
  type GearListOptions,
  type GearListPreview,
  gearListPreviewSchema,
} from "@trailmuster/contract/gearLists";
import { BYTE_LIMITS } from "@trailmuster/contract/limits";
import { getDocumentAsync } from "expo-document-picker";
import { readPickedFile } from "../device/files";
import type { ApiClient } from "./client";

// Checked before an upload too, because a refused upload can surface as a network failure.
function assertWithinSizeLimit(byteCount: number): void {
  if (byteCount > BYTE_LIMITS.gearListFile) throw createLimitError(GEAR_LIST_SIZE_MESSAGE);
}

/** Resolves to null if the user cancels. */
export async function pickGearListFile(): Promise<{ name: string; bytes: ArrayBuffer } | null> {
  // Any type is allowed, because Android's providers disagree on those of CSV and Markdown.
  const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
  if (!asset) return null;
  assertWithinSizeLimit(asset.size ?? 0);
  return { name: asset.name, bytes: await readPickedFile(asset) };
}

export async function previewGearList(
  api: ApiClient,
  bytes: ArrayBuffer,
  options: GearListOptions,
): Promise<GearListPreview> {
  assertWithinSizeLimit(bytes.byteLength);
  return api.request({
    method: "POST",
    url: "/gear-lists/preview",
    params: { ...options, columns: options.columns?.map(field => field ?? "").join(",") },
    headers: { "content-type": "application/octet-stream" },
    data: bytes,
    schema: gearListPreviewSchema,
  });
}

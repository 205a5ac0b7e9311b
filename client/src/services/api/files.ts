import type { FileRange, TripFile } from "@trailmuster/contract/files";
import type { ApiClient } from "./client";
import { NetworkError } from "./transport";

type FileKey = Pick<TripFile, "tripId" | "id">;

interface UploadOptions {
  signal: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress(fraction: number): void;
}

export function getFileUrl({ tripId, id }: FileKey): string {
  return `/trips/${tripId}/files/${id}`;
}

export function uploadFile(
  api: ApiClient,
  file: FileKey & { name: string; bytes: ArrayBuffer },
  { signal, onProgress }: UploadOptions,
): Promise<void> {
  return api.request({
    method: "PUT",
    url: getFileUrl(file),
    params: { name: file.name },
    headers: { "content-type": "application/octet-stream" },
    data: file.bytes,
    signal,
    onUploadProgress: ({ loaded }) => onProgress(loaded / file.bytes.byteLength),
  });
}

/** Makes one attempt. `range` must lie within the file. */
export async function fetchFileRange(
  api: ApiClient,
  file: FileKey,
  range: FileRange,
): Promise<Uint8Array> {
  const body = await api.request<ArrayBuffer>({
    url: getFileUrl(file),
    params: range,
    responseType: "arraybuffer",
    retry: false,
  });
  const bytes = new Uint8Array(body);
  if (bytes.length !== range.length) {
    throw new NetworkError(`Expected ${range.length} bytes, received ${bytes.length}`);
  }
  return bytes;
}

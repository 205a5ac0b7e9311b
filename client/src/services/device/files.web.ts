import { MINUTE_MS } from "@trailmuster/contract/durations";
import type { PickedAsset, TextFile } from "./files";

/** The browser replaces the characters of `name` that its file system reserves. */
export function downloadUrl(url: string, name: string): void {
  const link = document.createElement("a");
  link.href = url;
  link.download = name;
  link.click();
}

export async function shareFile({ name, mimeType, text }: TextFile): Promise<void> {
  const url = URL.createObjectURL(new Blob([text], { type: mimeType }));
  downloadUrl(url, name);
  // Safari reads the URL only after the user confirms the download.
  setTimeout(() => URL.revokeObjectURL(url), MINUTE_MS);
}

export function readPickedFile({ file }: PickedAsset): Promise<ArrayBuffer> {
  return new Response(file).arrayBuffer();
}

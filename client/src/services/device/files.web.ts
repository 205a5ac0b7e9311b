import { MINUTE_MS } from "@trailmuster/contract/durations";
import type { DocumentPickerAsset } from "expo-document-picker";
import type { TextFile } from "./files";

/** The browser replaces the characters of `name` that its file system reserves. */
export async function shareFile({ name, mimeType, text }: TextFile): Promise<void> {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  // Safari reads the URL only after the user confirms the download.
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE_MS);
}

export function readPickedFile({ file }: DocumentPickerAsset): Promise<ArrayBuffer> {
  return new Response(file).arrayBuffer();
}

import { type FileType, getDownloadName } from "@trailmuster/contract/fileTypes";
import type { StoredFile } from "@/core/device";
import { openInBrowser } from "./browser.web";
import { downloadUrl } from "./files.web";

export const PREVIEW_FILE_TYPES: readonly FileType[] = ["jpeg", "png"];

export async function exportCopy(uri: string, file: StoredFile): Promise<void> {
  downloadUrl(uri, getDownloadName(file));
}

export function openCopyExternally(uri: string, file: StoredFile): Promise<void> {
  const isViewable = file.type === "pdf" ? navigator.pdfViewerEnabled : file.type !== "gpx";
  return isViewable ? openInBrowser(uri) : exportCopy(uri, file);
}

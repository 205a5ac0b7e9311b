import pdfIcon from "@iconify-icons/mdi/file-document-outline";
import imageIcon from "@iconify-icons/mdi/image-outline";
import routeIcon from "@iconify-icons/mdi/map-marker-path";
import { formatFileSize, type TripFile } from "@trailmuster/contract/files";
import type { FileType } from "@trailmuster/contract/fileTypes";
import type { IconData } from "@/core/iconData";
import type { TintName } from "@/core/theme";

export const SAVED_TEXT = "Saved on this device";
export const PAPER_PERMIT_TEXT = "Carry the paper permit too. A screen doesn't replace it.";

export const FILE_TILES: Record<FileType, { icon: IconData; tint: TintName }> = {
  pdf: { icon: pdfIcon, tint: "blue" },
  jpeg: { icon: imageIcon, tint: "cyan" },
  png: { icon: imageIcon, tint: "cyan" },
  gpx: { icon: routeIcon, tint: "green" },
};

/** "PDF · 340 KB". */
export function formatFileDetails({ type, size }: TripFile): string {
  return `${type.toUpperCase()} · ${formatFileSize(size)}`;
}

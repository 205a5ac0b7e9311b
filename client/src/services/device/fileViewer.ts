import { FILE_FORMATS, type FileType } from "@trailmuster/contract/fileTypes";
import { File } from "expo-file-system";
import { startActivityAsync } from "expo-intent-launcher";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import type { StoredFile } from "@/core/device";

const FLAG_GRANT_READ_URI_PERMISSION = 1;

/** The types that the app displays itself. Android's web view cannot draw a PDF. */
export const PREVIEW_FILE_TYPES: readonly FileType[] =
  Platform.OS === "ios" ? ["jpeg", "png", "pdf"] : ["jpeg", "png"];

/** Opens the share sheet. The web implementation downloads the file. */
export function exportCopy(uri: string, { name, type }: StoredFile): Promise<void> {
  return shareAsync(uri, { mimeType: FILE_FORMATS[type].mimeType, dialogTitle: name });
}

/** On iOS the share sheet lists the apps that can open the file. */
export async function openCopyExternally(uri: string, file: StoredFile): Promise<void> {
  if (Platform.OS === "ios") return exportCopy(uri, file);
  await startActivityAsync("android.intent.action.VIEW", {
    data: new File(uri).contentUri,
    type: FILE_FORMATS[file.type].mimeType,
    flags: FLAG_GRANT_READ_URI_PERMISSION,
  });
}

import type { DocumentPickerAsset } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

export type PickedAsset = Pick<DocumentPickerAsset, "uri" | "file">;

export interface TextFile {
  /** May hold user text, such as a trip's name. */
  name: string;
  mimeType: string;
  text: string;
}

// Includes brackets and the caret, which stay unescaped in the file's URI and make Android throw.
const RESERVED_PATH_CHARACTERS = /[\s/\\:*?"<>|#%[\]^]+/g;

export function toPathSegment(name: string): string {
  return name.replace(RESERVED_PATH_CHARACTERS, "-");
}

/** Opens the share sheet. The web implementation downloads the file. */
export async function shareFile({ name, mimeType, text }: TextFile): Promise<void> {
  const file = new File(Paths.cache, toPathSegment(name));
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

export function readPickedFile(asset: PickedAsset): Promise<ArrayBuffer> {
  return new File(asset.uri).arrayBuffer();
}

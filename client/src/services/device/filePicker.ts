import { getDocumentAsync } from "expo-document-picker";
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from "expo-image-picker";
import type { PickedFile } from "@/core/device";
import { readPickedFile } from "./files";

/** Resolves to an empty list if the user cancels. */
export async function pickDocuments(): Promise<PickedFile[]> {
  // Any type is allowed, because neither system knows GPX's unless an installed app declares it.
  const { assets } = await getDocumentAsync({ multiple: true, base64: false });
  return (assets ?? []).map(asset => ({
    name: asset.name,
    size: asset.size ?? 0,
    readBytes: () => readPickedFile(asset),
  }));
}

/** For iOS, whose document picker does not list photos. */
export async function pickPhotos(): Promise<PickedFile[]> {
  const { assets } = await launchImageLibraryAsync({
    allowsMultipleSelection: true,
    // This turns HEIC into JPEG.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return (assets ?? []).map(asset => ({
    name: asset.fileName ?? "Photo",
    size: asset.fileSize ?? 0,
    readBytes: () => readPickedFile(asset),
  }));
}

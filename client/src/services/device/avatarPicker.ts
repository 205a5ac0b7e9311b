import { AVATAR_SIZE_PIXELS } from "@trailmuster/contract/profiles";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";

// Twice the stored size, so that the server's second encoding stays sharp.
const SHORT_SIDE_PIXELS = 2 * AVATAR_SIZE_PIXELS;
// Encoding these as JPEG would turn their transparent pixels black.
const TYPES_WITH_ALPHA = /png|webp|gif|avif|svg|tiff/;

export interface PickedAvatar {
  /** A local copy, for the preview. */
  uri: string;
  bytes: ArrayBuffer;
}

/**
 * Returns null if the user cancels. The photo is always re-encoded, because the iOS picker can
 * return HEIC, which the server cannot read.
 */
export async function pickAvatar(): Promise<PickedAvatar | null> {
  const { assets } = await launchImageLibraryAsync({ allowsEditing: true, aspect: [1, 1] });
  const asset = assets?.[0];
  if (!asset) return null;
  const size =
    asset.width < asset.height ? { width: SHORT_SIDE_PIXELS } : { height: SHORT_SIDE_PIXELS };
  const image = await ImageManipulator.manipulate(asset.uri).resize(size).renderAsync();
  const { uri, base64 = "" } = await image.saveAsync({
    format: TYPES_WITH_ALPHA.test(asset.mimeType ?? "") ? SaveFormat.PNG : SaveFormat.JPEG,
    compress: 0.85,
    base64: true,
  });
  return { uri, bytes: Uint8Array.from(atob(base64), character => character.charCodeAt(0)).buffer };
}

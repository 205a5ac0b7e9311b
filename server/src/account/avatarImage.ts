import { createInvalidInputError, createLimitError } from "@trailmuster/contract/errors";
import { AVATAR_SIZE_PIXELS } from "@trailmuster/contract/profiles";
import sharp from "sharp";

const MAX_MEGAPIXELS = 50;
const ACCEPTED_FORMATS = ["jpeg", "png", "webp"];

// The cache would keep each decoded photo, at up to 300 MB, and no photo is read twice.
sharp.cache(false);

function throwUnreadableImageError(): never {
  throw createInvalidInputError("That photo couldn't be read. Use a JPEG, PNG or WebP image.");
}

/** Returns a small square JPEG. sharp copies no metadata, so GPS tags are dropped. */
export async function encodeAvatar(bytes: Buffer): Promise<Buffer> {
  if (bytes.length === 0) throwUnreadableImageError();
  // The pixel count is checked below, from the header alone, so that it has its own error.
  const image = sharp(bytes, { autoOrient: true, failOn: "error", limitInputPixels: false });
  const { format, width, height } = await image.metadata().catch(throwUnreadableImageError);
  if (!ACCEPTED_FORMATS.includes(format)) throwUnreadableImageError();
  if (width * height > MAX_MEGAPIXELS * 1_000_000) {
    throw createLimitError(`A photo can be at most ${MAX_MEGAPIXELS} megapixels.`);
  }
  return image
    .resize(AVATAR_SIZE_PIXELS, AVATAR_SIZE_PIXELS)
    .flatten({ background: "white" })
    .jpeg()
    .toBuffer()
    .catch(throwUnreadableImageError);
}

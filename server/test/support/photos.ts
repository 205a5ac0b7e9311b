import sharp from "sharp";
import type { TestUser } from "./testServer";

export function createPhoto(width = 600, height = 400) {
  return sharp({ create: { width, height, channels: 3, background: "seagreen" } });
}

/** Returns the lowest value of each color channel. */
export async function findDarkestValues(bytes: ArrayBuffer) {
  const { channels } = await sharp(bytes).stats();
  return channels.map(channel => channel.min);
}

export function uploadAvatar(user: Pick<TestUser, "put">, bytes: Buffer, headers = {}) {
  return user.put("/me/avatar", bytes, { "content-type": "image/jpeg", ...headers });
}

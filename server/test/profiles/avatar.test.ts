import { BYTE_LIMITS } from "@trailmuster/contract/limits";
import sharp from "sharp";
import { beforeEach, expect, test } from "vitest";
import { createPhoto, uploadAvatar } from "../support/photos";
import { useSharedServer } from "../support/serverFixture";
import type { TestUser } from "../support/testServer";

const jpeg = await createPhoto().jpeg().toBuffer();

const server = useSharedServer();
let user: TestUser;

beforeEach(async () => {
  user = await server.createUser();
});

async function uploadAndDownload(bytes: Buffer) {
  const { body } = await uploadAvatar(user, bytes);
  const response = await fetch(`${server.url}${body.avatarUrl}`);
  return sharp(await response.arrayBuffer());
}

test.each(["jpeg", "png", "webp"] as const)(
  "a %s is served as a small square JPEG",
  async format => {
    const avatar = await uploadAndDownload(await createPhoto().toFormat(format).toBuffer());
    expect(await avatar.metadata()).toMatchObject({ format: "jpeg", width: 256, height: 256 });
  },
);

test("GPS tags are dropped", async () => {
  const gpsTags = { GPSLatitudeRef: "N", GPSLatitude: "47/1 31/1 40/1" };
  const photo = await createPhoto().withExif({ IFD3: gpsTags }).jpeg().toBuffer();
  expect((await sharp(photo).metadata()).exif).toBeDefined();
  const avatar = await uploadAndDownload(photo);
  expect((await avatar.metadata()).exif).toBeUndefined();
});

test("the orientation tag is applied to the pixels", async () => {
  const upsideDownPhoto = await createPhoto(200, 100)
    .extend({ bottom: 100, background: "white" })
    .withMetadata({ orientation: 3 })
    .jpeg()
    .toBuffer();
  const avatar = await uploadAndDownload(upsideDownPhoto);
  const [topLeftRed] = await avatar.raw().toBuffer();
  expect(topLeftRed).toBe(255);
});

test("a replaced avatar's URL stops working", async () => {
  const { body } = await uploadAvatar(user, jpeg);
  await uploadAvatar(user, jpeg);
  expect((await user.get(body.avatarUrl)).status).toBe(404);
});

test("removing the avatar deletes the image", async () => {
  const { body } = await uploadAvatar(user, jpeg);
  expect((await user.delete("/me/avatar")).body.avatarUrl).toBeNull();
  expect((await user.get(body.avatarUrl)).status).toBe(404);
});

test("a repeated idempotency key does not restore a removed avatar", async () => {
  const headers = { "idempotency-key": "upload" };
  await uploadAvatar(user, jpeg, headers);
  await user.delete("/me/avatar");
  expect((await uploadAvatar(user, jpeg, headers)).body.avatarUrl).toBeNull();
});

test.each([
  ["an empty body", Buffer.alloc(0)],
  ["text", Buffer.from("not an image")],
  ["a truncated JPEG", jpeg.subarray(0, 600)],
  ["an SVG", Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
])("%s gets 400", async (_name, bytes) => {
  expect((await uploadAvatar(user, bytes)).status).toBe(400);
});

test("a JSON body gets 400", async () => {
  expect((await user.put("/me/avatar", { image: "x" })).status).toBe(400);
});

test("a file past the byte limit gets 413", async () => {
  expect((await uploadAvatar(user, Buffer.alloc(BYTE_LIMITS.avatar + 1))).status).toBe(413);
});

test("a small file past the pixel limit gets 413", async () => {
  const response = await uploadAvatar(user, await createPhoto(8000, 6400).jpeg().toBuffer());
  expect(response).toMatchObject({
    status: 413,
    body: { message: "A photo can be at most 50 megapixels." },
  });
});

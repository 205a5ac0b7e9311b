import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";

export const PDF = Buffer.from(`%PDF-1.4
1 0 obj<</Type/Catalog/Pages 2 0 R>>endobj
2 0 obj<</Type/Pages/Kids[3 0 R]/Count 1>>endobj
3 0 obj<</Type/Page/Parent 2 0 R/MediaBox[0 0 612 792]>>endobj
trailer<</Root 1 0 R>>
%%EOF`);
export const GPX = Buffer.from('<?xml version="1.0"?>\n<gpx version="1.1"><trk/></gpx>');
export const PNG = Buffer.from(
  "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==",
  "base64",
);

/** A PDF of `size` bytes, with every byte value and a period that divides no power of two. */
export function buildLargePdf(size: number) {
  const pattern = Buffer.from(Array.from({ length: 257 }, (_, index) => index));
  return Buffer.concat([PDF, Buffer.alloc(size - PDF.length, pattern)]);
}

export function putFile(
  user,
  tripPath: string,
  { id = randomUUID(), name = "Permit.pdf", bytes = PDF } = {},
) {
  const url = `${tripPath}/files/${id}?name=${encodeURIComponent(name)}`;
  return user.put(url, bytes, { "content-type": "application/octet-stream" });
}

/** Uploads a test's precondition, and returns the file's id and path. */
export async function addFile(user, tripPath: string, fields = {}) {
  const id = randomUUID();
  const response = await putFile(user, tripPath, { ...fields, id });
  assert.equal(response.status, 204, response.body.message);
  return { id, path: `${tripPath}/files/${id}` };
}

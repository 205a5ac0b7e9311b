import { expect, test } from "vitest";
import { assertFileFits, formatFileSize } from "../src/files";
import { requireFileType } from "../src/fileTypes";
import { BYTE_LIMITS, COUNT_LIMITS } from "../src/limits";

const GPX_TEXT = '<?xml version="1.0"?>\r\n<!-- <html> -->\r\n<gpx\nversion="1.1"/>';

test.each([
  ["a PDF", Buffer.from("%PDF-1.7"), "pdf"],
  ["a PDF after a blank line", Buffer.from("\r\n%PDF-1.4"), "pdf"],
  ["a JPEG", Buffer.from("ffd8ffe1", "hex"), "jpeg"],
  ["a PNG", Buffer.from("89504e470d0a1a0a", "hex"), "png"],
  ["a GPX after a comment", Buffer.from(GPX_TEXT), "gpx"],
  ["a GPX with a byte order mark", Buffer.from(`\uFEFF${GPX_TEXT}`), "gpx"],
  ["a GPX in UTF-16", Buffer.from(`\uFEFF${GPX_TEXT}`, "utf16le"), "gpx"],
])("%s is recognized", (_name, bytes, expected) => {
  expect(requireFileType(bytes)).toBe(expected);
});

test.each([
  "",
  "<html><gpx></gpx></html>",
  '<?xml version="1.0"?><svg/>',
  "<!-- <gpx> --><html>",
  "GIF89a",
])("%j is refused", text => {
  expect(() => requireFileType(Buffer.from(text))).toThrow(/^That file is/);
});

test("a file one byte past the limit is refused", () => {
  expect(() => assertFileFits([], BYTE_LIMITS.file + 1)).toThrow("at most 10 MB");
});

test("a file past the trip's count is refused", () => {
  const files = Array(COUNT_LIMITS.filesPerTrip).fill({ size: 1 });
  expect(() => assertFileFits(files, 1)).toThrow("at most 50 files");
});

test.each([
  [1, "1 KB"],
  [348_160, "340 KB"],
  [1_572_864, "1.5 MB"],
])("%i bytes read %s", (byteCount, expected) => {
  expect(formatFileSize(byteCount)).toBe(expected);
});

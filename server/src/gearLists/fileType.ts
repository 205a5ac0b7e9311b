const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

/** An .xlsx workbook is a ZIP archive. */
export function isZipArchive(bytes: Uint8Array): boolean {
  return ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

import { createInvalidInputError } from "./errors";

export const FILE_TYPES = ["pdf", "jpeg", "png", "gpx"] as const;
export type FileType = (typeof FILE_TYPES)[number];

interface FileFormat {
  mimeType: string;
  /** The usual one is first. */
  extensions: [string, ...string[]];
  /** `header` is the start of the file, with one character for each byte. */
  matchesHeader(header: string): boolean;
}

// A GPX file can start with a long licence comment.
const HEADER_BYTES = 8192;
const BYTE_ORDER_MARK = /^(\xEF\xBB\xBF|\xFF\xFE|\xFE\xFF)/;
const XML_PROLOG_ITEM = /<\?.*?\?>|<!--.*?-->/gs;

/** Dropping the NUL bytes makes ASCII text read the same in UTF-16 as in UTF-8. */
function toAsciiText(header: string): string {
  return header.replace(BYTE_ORDER_MARK, "").replaceAll("\0", "");
}

export const FILE_FORMATS: Record<FileType, FileFormat> = {
  pdf: {
    mimeType: "application/pdf",
    extensions: [".pdf"],
    matchesHeader: header => /^\s*%PDF-/.test(toAsciiText(header)),
  },
  jpeg: {
    mimeType: "image/jpeg",
    extensions: [".jpg", ".jpeg"],
    matchesHeader: header => header.startsWith("\xFF\xD8\xFF"),
  },
  png: {
    mimeType: "image/png",
    extensions: [".png"],
    matchesHeader: header => header.startsWith("\x89PNG\r\n\x1A\n"),
  },
  gpx: {
    mimeType: "application/gpx+xml",
    extensions: [".gpx"],
    matchesHeader: header =>
      /^\s*<(\w+:)?gpx[\s/>]/.test(toAsciiText(header).replace(XML_PROLOG_ITEM, "")),
  },
};

/** Returns the type of the file that has `bytes`, or throws 400 if it is not supported. */
export function requireFileType(bytes: Uint8Array): FileType {
  if (bytes.length === 0) throw createInvalidInputError("That file is empty.");
  const header = String.fromCharCode(...bytes.subarray(0, HEADER_BYTES));
  const type = FILE_TYPES.find(candidate => FILE_FORMATS[candidate].matchesHeader(header));
  if (!type) throw createInvalidInputError("That file isn't a PDF, JPEG, PNG or GPX.");
  return type;
}

/** A device opens a download by its extension, so "route.html" is saved as "route.html.gpx". */
export function getDownloadName({ name, type }: { name: string; type: FileType }): string {
  const { extensions } = FILE_FORMATS[type];
  const hasExtension = extensions.some(extension => name.toLowerCase().endsWith(extension));
  return name.replace(/[/\\\p{Cc}]/gu, "-") + (hasExtension ? "" : extensions[0]);
}

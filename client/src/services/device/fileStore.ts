import { FILE_FORMATS, getDownloadName } from "@trailmuster/contract/fileTypes";
import { Directory, File, Paths } from "expo-file-system";
import type { FileStore, StoredFile } from "@/core/device";
import { toPathSegment } from "./files";

// A file name holds 255 bytes, and a character takes up to four.
const MAX_NAME_LENGTH = 60;

/** In the document directory, because the system may empty the cache while there is no signal. */
function getDirectory(...segments: string[]): Directory {
  return new Directory(Paths.document, "tripFiles", ...segments);
}

/** Each copy has a directory of its own, so that other apps are handed the file's real name. */
function getFile(directory: Directory, file: StoredFile): File {
  const characters = Array.from(toPathSegment(getDownloadName(file)));
  const suffix = characters.length > MAX_NAME_LENGTH ? FILE_FORMATS[file.type].extensions[0] : "";
  return new File(directory, characters.slice(0, MAX_NAME_LENGTH).join("") + suffix);
}

function deleteDirectory(directory: Directory): void {
  if (directory.exists) directory.delete();
}

export const fileStore: FileStore = {
  async listIds() {
    const root = getDirectory();
    return root.exists ? root.list().map(entry => entry.name) : [];
  },

  async write(file, bytes) {
    // The rename commits the copy. What a kill leaves matches no file's id, so it is removed.
    const staging = getDirectory(`${file.id}.partial`);
    staging.create({ intermediates: true, overwrite: true });
    getFile(staging, file).write(bytes);
    deleteDirectory(getDirectory(file.id));
    staging.rename(file.id);
  },

  async getUri(file) {
    const copy = getFile(getDirectory(file.id), file);
    return copy.exists ? copy.uri : undefined;
  },

  remove: async fileId => deleteDirectory(getDirectory(fileId)),
};

export async function removeStoredFiles(): Promise<void> {
  deleteDirectory(getDirectory());
}

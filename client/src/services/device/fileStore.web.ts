import { FILE_FORMATS } from "@trailmuster/contract/fileTypes";
import { clear, createStore, del, get, keys, set } from "idb-keyval";
import type { FileStore } from "@/core/device";

const database = createStore("tripFiles", "bytes");
const objectUrls = new Map<string, string>();

function revokeObjectUrl(fileId: string): void {
  URL.revokeObjectURL(objectUrls.get(fileId) ?? "");
  objectUrls.delete(fileId);
}

export const fileStore: FileStore = {
  listIds: async () => keys<string>(database),

  write: async ({ id }, bytes) => set(id, bytes, database),

  async getUri({ id, type }) {
    const bytes = await get<Uint8Array<ArrayBuffer>>(id, database);
    if (!bytes) return undefined;
    // An object URL has the app's origin, and a browser would run the scripts in an XML type.
    const blobType = type === "gpx" ? "application/octet-stream" : FILE_FORMATS[type].mimeType;
    const url = objectUrls.get(id) ?? URL.createObjectURL(new Blob([bytes], { type: blobType }));
    objectUrls.set(id, url);
    return url;
  },

  async remove(fileId) {
    revokeObjectUrl(fileId);
    await del(fileId, database);
  },
};

export async function removeStoredFiles(): Promise<void> {
  [...objectUrls.keys()].forEach(revokeObjectUrl);
  await clear(database);
}

import type { FileStore } from "@/core/device";

/** `copies` holds the bytes by file id. */
export function createMemoryFileStore(): FileStore & { copies: Map<string, Uint8Array> } {
  const copies = new Map<string, Uint8Array>();
  return {
    copies,
    listIds: async () => [...copies.keys()],
    write: async ({ id }, bytes) => void copies.set(id, bytes),
    getUri: async ({ id }) => (copies.has(id) ? `memory:${id}` : undefined),
    remove: async fileId => void copies.delete(fileId),
  };
}

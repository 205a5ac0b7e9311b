import AsyncStorage from "@react-native-async-storage/async-storage";
import type { KeyValueStorage } from "@/core/device";

/** In a browser, AsyncStorage is localStorage, which all tabs of the origin share. */
export const deviceStorage: KeyValueStorage = {
  ...AsyncStorage,
  // localStorage holds about 5 MB. Permits take up to 1 MB, and the outbox needs the rest.
  tripBudgetBytes: 3_500_000,
  compression: {
    async compress(text) {
      const stream = new Blob([text]).stream().pipeThrough(new CompressionStream("deflate"));
      const bytes = new Uint8Array(await new Response(stream).arrayBuffer());
      return Array.from(bytes, byte => String.fromCharCode(byte)).join("");
    },
    decompress(compressed) {
      const bytes = Uint8Array.from(compressed, character => character.charCodeAt(0));
      const stream = new Blob([bytes]).stream().pipeThrough(new DecompressionStream("deflate"));
      return new Response(stream).text();
    },
  },
  subscribe(listener) {
    const handleEvent = ({ key }: StorageEvent): void => {
      if (key !== null) listener(key);
    };
    window.addEventListener("storage", handleEvent);
    return () => window.removeEventListener("storage", handleEvent);
  },
};

/** Asks the browser not to clear the site's storage when the disk fills. */
export function requestPersistentStorage(): void {
  // `navigator.storage` exists only in a secure context.
  navigator.storage?.persist().catch(() => {});
}

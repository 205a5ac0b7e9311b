import AsyncStorage from "@react-native-async-storage/async-storage";
import type { KeyValueStorage } from "@/core/device";

/** In a browser, AsyncStorage is localStorage, which all tabs of the origin share. */
export const deviceStorage: KeyValueStorage = {
  ...AsyncStorage,
  subscribe(listener) {
    const handleEvent = ({ key }: StorageEvent): void => {
      if (key !== null) listener(key);
    };
    window.addEventListener("storage", handleEvent);
    return () => window.removeEventListener("storage", handleEvent);
  },
};

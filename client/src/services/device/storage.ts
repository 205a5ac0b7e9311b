import AsyncStorage from "@react-native-async-storage/async-storage";
import type { KeyValueStorage } from "@/core/device";

// Half of the size that app.config.ts gives Android's database. iOS has no limit.
export const deviceStorage: KeyValueStorage = { ...AsyncStorage, tripBudgetBytes: 100_000_000 };

/** A phone keeps an app's storage until the app is removed. */
export function requestPersistentStorage(): void {}

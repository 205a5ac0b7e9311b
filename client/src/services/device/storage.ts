import AsyncStorage from "@react-native-async-storage/async-storage";
import type { KeyValueStorage } from "@/core/device";

export const deviceStorage: KeyValueStorage = AsyncStorage;

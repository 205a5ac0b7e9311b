import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from "expo-secure-store";
import type { TokenStore } from "@/core/device";

const TOKEN_KEY = "session-token";
// With the default accessibility, a launch while the phone is locked cannot read the token.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore: TokenStore = {
  read: () => getItemAsync(TOKEN_KEY, OPTIONS),
  write: token => setItemAsync(TOKEN_KEY, token, OPTIONS),
  clear: () => deleteItemAsync(TOKEN_KEY, OPTIONS),
};

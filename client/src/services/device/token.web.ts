import type { TokenStore } from "@/core/device";
import { deviceStorage } from "./storage";

const TOKEN_KEY = "session-token";

/** A browser has no keychain. The content security policy keeps other scripts from the token. */
export const tokenStore: TokenStore = {
  read: () => deviceStorage.getItem(TOKEN_KEY),
  write: token => deviceStorage.setItem(TOKEN_KEY, token),
  clear: () => deviceStorage.removeItem(TOKEN_KEY),
};

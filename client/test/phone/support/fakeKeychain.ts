// Stands in for expo-secure-store, with the accessibility classes of the iOS keychain.
const WHEN_UNLOCKED = "whenUnlocked";
const AFTER_FIRST_UNLOCK = "afterFirstUnlock";

const items = new Map();

export const keychain: { lockState: "unlocked" | "locked" | "lockedSinceBoot" } = {
  lockState: "unlocked",
};

function assertAccessible(accessibility: string) {
  if (keychain.lockState === "unlocked") return;
  if (keychain.lockState === "locked" && accessibility === AFTER_FIRST_UNLOCK) return;
  throw new Error("User interaction is not allowed.");
}

export const secureStoreModule = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: AFTER_FIRST_UNLOCK,
  async getItemAsync(key) {
    const item = items.get(key);
    if (!item) return null;
    assertAccessible(item.keychainAccessible);
    return item.value;
  },
  async setItemAsync(key, value, { keychainAccessible = WHEN_UNLOCKED } = {}) {
    assertAccessible(keychainAccessible);
    items.set(key, { value, keychainAccessible });
  },
  deleteItemAsync: async key => items.delete(key),
};

import type { KeyValueStorage } from "@/core/device";

/** A device's storage, which outlives the app's processes. */
export function createMemoryDisk(initialValues: Record<string, string> = {}) {
  const values = new Map(Object.entries(initialValues));
  const listeners = new Map<KeyValueStorage, Set<(key: string) => void>>();

  function countUsedBytes() {
    return [...values.values()].reduce((sum, value) => sum + Buffer.byteLength(value), 0);
  }

  function assertCapacity(key: string, value: string) {
    if (disk.capacityBytes === Number.POSITIVE_INFINITY) return;
    const addedBytes = Buffer.byteLength(value) - Buffer.byteLength(values.get(key) ?? "");
    if (countUsedBytes() + addedBytes > disk.capacityBytes) throw new Error("The disk is full");
  }

  function notifyOthers(writer: KeyValueStorage, key: string) {
    for (const [storage, callbacks] of listeners) {
      if (storage !== writer) for (const callback of callbacks) setImmediate(callback, key);
    }
  }

  /** Returns the storage as one process, or one browser tab, sees it. */
  function connectStorage(): KeyValueStorage {
    const callbacks = new Set<(key: string) => void>();
    const storage: KeyValueStorage = {
      tripBudgetBytes: disk.tripBudgetBytes,
      getAllKeys: async () => [...values.keys()],
      getItem: async key => values.get(key) ?? null,
      async setItem(key, value) {
        disk.beforeWrite(key);
        assertCapacity(key, value);
        if (values.get(key) !== value) notifyOthers(storage, key);
        values.set(key, value);
      },
      async removeItem(key) {
        disk.beforeWrite(key);
        if (values.delete(key)) notifyOthers(storage, key);
      },
      subscribe(callback) {
        callbacks.add(callback);
        return () => void callbacks.delete(callback);
      },
    };
    listeners.set(storage, callbacks);
    return storage;
  }

  const disk = {
    values,
    tripBudgetBytes: 100_000_000,
    capacityBytes: Number.POSITIVE_INFINITY,
    /** A test replaces it with a function that throws, to fail a write. */
    beforeWrite(_key: string) {},
    countUsedBytes,
    connect: connectStorage,
  };
  return disk;
}

/** In a fixture, each JSON value is written out as an object. */
export function loadFixtureDisk(fixture: Record<string, unknown>) {
  const entries = Object.entries(fixture).map(([key, value]) => [
    key,
    typeof value === "string" ? value : JSON.stringify(value),
  ]);
  return createMemoryDisk(Object.fromEntries(entries));
}

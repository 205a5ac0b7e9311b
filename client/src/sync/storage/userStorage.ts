import type * as z from "zod";
import type { KeyValueStorage } from "@/core/device";
import { decodeValue, encodeValue, hasNewerVersion, KEYS, selectIds } from "./format";

const USERS_PREFIX = "user/";

/** One user's part of the device's storage. */
export interface UserStorage extends Pick<KeyValueStorage, "tripBudgetBytes" | "compression"> {
  /** Rejects if the device fails, so that a failure is never taken for an empty outbox. */
  listKeys(): Promise<string[]>;
  /** Rejects if the device fails. */
  readText(key: string): Promise<string | null>;
  /** Returns undefined for a value that is missing or unreadable, and removes a damaged one. */
  read<Data>(key: string, schema: z.ZodType<Data>): Promise<Data | undefined>;
  /** These three resolve to whether they succeeded. */
  write(key: string, data: unknown): Promise<boolean>;
  writeText(key: string, text: string): Promise<boolean>;
  remove(key: string): Promise<boolean>;
  /** Reports each key that another browser tab changes. */
  subscribe(listener: (key: string) => void): void;
}

class StoredValueError extends Error {
  override name = "StoredValueError";
}

export function getUserPrefix(userId: string): string {
  return `${USERS_PREFIX}${userId}/`;
}

/** After `signal` aborts nothing is written, so a late reply cannot undo a sign-out. */
export function createUserStorage(
  device: KeyValueStorage,
  userId: string,
  signal: AbortSignal,
  reportError: (error: unknown) => void,
): UserStorage {
  const prefix = getUserPrefix(userId);

  async function runMutation(operation: () => Promise<void>): Promise<boolean> {
    if (signal.aborted) return false;
    try {
      await operation();
      return true;
    } catch {
      return false;
    }
  }

  function writeText(key: string, text: string): Promise<boolean> {
    return runMutation(() => device.setItem(prefix + key, text));
  }

  function removeValue(key: string): Promise<boolean> {
    return runMutation(() => device.removeItem(prefix + key));
  }

  return {
    tripBudgetBytes: device.tripBudgetBytes,
    compression: device.compression,
    listKeys: async () => selectIds(await device.getAllKeys(), prefix),
    readText: key => device.getItem(prefix + key),
    async read(key, schema) {
      const text = await device.getItem(prefix + key).catch(() => null);
      if (text === null) return undefined;
      const data = decodeValue(text, schema);
      if (data === undefined && !hasNewerVersion(text)) {
        reportError(new StoredValueError(`The value of ${key} does not match its schema`));
        await removeValue(key);
      }
      return data;
    },
    write: (key, data) => writeText(key, encodeValue(data)),
    writeText,
    remove: removeValue,
    subscribe(listener) {
      const unsubscribe = device.subscribe?.(key => {
        if (key.startsWith(prefix)) listener(key.slice(prefix.length));
      });
      if (unsubscribe) signal.addEventListener("abort", unsubscribe);
    },
  };
}

async function removeKeys(
  device: KeyValueStorage,
  predicate: (key: string) => boolean,
): Promise<void> {
  const keys = await device.getAllKeys();
  await Promise.all(keys.filter(predicate).map(key => device.removeItem(key)));
}

export function clearUserData(device: KeyValueStorage, userId: string): Promise<void> {
  return removeKeys(device, key => key.startsWith(getUserPrefix(userId)));
}

/** False for the outbox, the drafts and the notices of lost trips, which the server cannot restore. */
function isCacheKey(key: string): boolean {
  return ![KEYS.outbox, KEYS.draft, KEYS.lostTrip].some(name => key.includes(`/${name}`));
}

export function clearUserCaches(device: KeyValueStorage, userId: string): Promise<void> {
  return removeKeys(device, key => key.startsWith(getUserPrefix(userId)) && isCacheKey(key));
}

/** Finishes the cleanup after a session that ended just before the app was killed. */
export function clearOtherUsersCaches(device: KeyValueStorage, userId: string): Promise<void> {
  return removeKeys(
    device,
    key =>
      key.startsWith(USERS_PREFIX) && !key.startsWith(getUserPrefix(userId)) && isCacheKey(key),
  );
}

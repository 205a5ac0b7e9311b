import AsyncStorage from "@react-native-async-storage/async-storage";
import { alertSchema } from "@trailmuster/contract/alerts";
import * as z from "zod";
import { ledgerSchema } from "@/core/notificationPlan";

// The format version is part of the key.
const KEY_PREFIX = "alerts/v1/";

interface StoredValue<Value> {
  /** Returns null if the value is absent or damaged. */
  load(userId: string): Promise<Value | null>;
  save(userId: string, value: Value): Promise<void>;
}

function defineStoredValue<Value>(name: string, schema: z.ZodType<Value>): StoredValue<Value> {
  const getKey = (userId: string): string => `${KEY_PREFIX}${userId}/${name}`;
  return {
    async load(userId) {
      const text = await AsyncStorage.getItem(getKey(userId));
      try {
        return text === null ? null : schema.parse(JSON.parse(text));
      } catch {
        return null;
      }
    },
    // Parsing drops the fields that `schema` does not list.
    save: (userId, value) =>
      AsyncStorage.setItem(getKey(userId), JSON.stringify(schema.parse(value))),
  };
}

export const storedLedger = defineStoredValue("ledger", ledgerSchema);
export const storedAlerts = defineStoredValue("list", z.array(alertSchema));
/** `createdAt` of the newest alert that the user has seen in the list. */
export const storedSeenAt = defineStoredValue("seenAt", z.string());
/** The token that this device last registered with the server. */
export const storedPushToken = defineStoredValue("pushToken", z.string());

export async function clearAlertStorage(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter(key => key.startsWith(KEY_PREFIX)));
}

import { alertSchema } from "@trailmuster/contract/alerts";
import { noticeSchema } from "@trailmuster/contract/notices";
import * as z from "zod";
import { ledgerSchema } from "@/core/notificationPlan";
import { KEYS } from "../storage/format";
import type { UserStorage } from "../storage/userStorage";

interface StoredValue<Value> {
  /** Returns null if the value is absent or unreadable. */
  load(storage: UserStorage): Promise<Value | null>;
  /** Resolves to whether the value was stored. */
  save(storage: UserStorage, value: Value): Promise<boolean>;
}

function defineStoredValue<Value>(name: string, schema: z.ZodType<Value>): StoredValue<Value> {
  return {
    load: async storage => (await storage.read(KEYS.alerts + name, schema)) ?? null,
    // Parsing drops the fields that `schema` does not list.
    save: (storage, value) => storage.write(KEYS.alerts + name, schema.parse(value)),
  };
}

export const storedLedger = defineStoredValue("ledger", ledgerSchema);
export const storedAlerts = defineStoredValue("list", z.array(alertSchema));
export const storedNotices = defineStoredValue("notices", z.array(noticeSchema));
/** The notices that this device has shown as notifications, or has decided not to. */
export const storedKnownNoticeIds = defineStoredValue("knownNoticeIds", z.array(z.string()));
/** `createdAt` of the newest entry that the user has seen in the list. */
export const storedSeenAt = defineStoredValue("seenAt", z.string());
/** The token that this device last registered with the server. */
export const storedPushToken = defineStoredValue("pushToken", z.string());

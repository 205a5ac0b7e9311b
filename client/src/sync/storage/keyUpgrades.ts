// What format version 1 stored under another key. This runs at every start, so it builds no schema.
import type { KeyValueStorage } from "@/core/device";
import { encodeValue, KEYS, parseJson, selectIds } from "./format";
import { getUserPrefix } from "./userStorage";

const VERSION_1_ALERTS_PREFIX = "alerts/v1/";

/** Moves the signed-in user's alert values under their prefix, and removes anyone else's. */
export async function moveVersion1AlertValues(
  device: KeyValueStorage,
  userId: string | undefined,
): Promise<void> {
  for (const path of selectIds(await device.getAllKeys(), VERSION_1_ALERTS_PREFIX)) {
    const [ownerId, name] = path.split("/");
    const text = await device.getItem(VERSION_1_ALERTS_PREFIX + path);
    if (text && userId && ownerId === userId) {
      await device.setItem(
        getUserPrefix(userId) + KEYS.alerts + name,
        encodeValue(parseJson(text)),
      );
    }
    await device.removeItem(VERSION_1_ALERTS_PREFIX + path);
  }
}

import { newGearItemSchema } from "@trailmuster/contract/gear";
import { buildGearItem } from "@trailmuster/contract/gearRules";
import type { Change } from "@/sync/changes";
import { encodeValue, KEYS } from "@/sync/storage/format";
import { getUserPrefix } from "@/sync/storage/userStorage";
import { buildEmptySnapshot, type TripSnapshot } from "@/sync/trips/snapshot";
import { createTestDevice } from "./testDevice";

const CREATED_AT = "2027-01-01T00:00:00.000Z";

export function buildSession(userId = "maya") {
  const profile = {
    id: userId,
    authSubject: userId,
    email: `${userId}@example.com`,
    displayName: userId,
    avatarUrl: null,
    pushInstallationId: null,
    hasPassword: false,
    emailAlerts: true,
    unitSystem: "us",
    blockedUsers: [],
    createdAt: CREATED_AT,
  };
  return { token: `token-${userId}`, profile };
}

export function getStorageKey(name: string) {
  return getUserPrefix("maya") + name;
}

function buildInstant(index: number) {
  return new Date(Date.parse(CREATED_AT) + index).toISOString();
}

export function buildItem(index: number, fields: object = {}) {
  const item = buildGearItem({
    ...newGearItemSchema.parse({ name: `Item ${index}` }),
    id: `item${index}`,
    tripId: "trip",
    createdBy: "maya",
    createdAt: buildInstant(index),
  });
  return { ...item, ...fields };
}

export function buildMessage(index: number, fields: object = {}) {
  return {
    id: `m${index}`,
    tripId: "trip",
    senderId: "jonas",
    text: `Message ${index}`,
    sentAt: buildInstant(index),
    writtenAt: null,
    state: "sent",
    ...fields,
  };
}

export function buildList<Item>(length: number, build: (index: number) => Item) {
  return Array.from({ length }, (_, index) => build(index));
}

export function buildTripSnapshot({
  id = "trip",
  date = "2099-08-01",
  ...fields
} = {}): TripSnapshot {
  const snapshot = buildEmptySnapshot({
    id,
    name: `Trip ${id}`,
    type: "camping",
    startDate: date,
    endDate: date,
    locationText: "",
    lat: null,
    lon: null,
    notes: "",
    organizerId: "maya",
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    deleted: false,
  });
  return { ...snapshot, stamp: 10, ...fields };
}

export function buildMessageChange(text: string, messageId = text): Change {
  return { type: "message.send", tripId: "trip", messageId, text, writtenAt: CREATED_AT };
}

/** Returns an offline device that has just launched with `snapshots` saved. */
export async function launchWithTrips(...snapshots: TripSnapshot[]) {
  const device = createTestDevice();
  for (const snapshot of snapshots) {
    device.disk.values.set(getStorageKey(KEYS.trip + snapshot.trip.id), encodeValue(snapshot));
  }
  await device.manager.signIn(buildSession());
  await device.engine.handleBackground();
  await device.restart();
  await device.clock.advance(0);
  return device;
}

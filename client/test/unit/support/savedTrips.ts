import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { newGearItemSchema } from "@trailmuster/contract/gear";
import { buildGearItem } from "@trailmuster/contract/gearRules";
import { BLANK_CONTENT } from "@trailmuster/contract/messages";
import { createStore } from "jotai/vanilla";
import type { Change } from "@/sync/changes";
import { createSyncState } from "@/sync/state";
import { writeSnapshot } from "@/sync/storage/budget";
import { createUserStorage, getUserPrefix } from "@/sync/storage/userStorage";
import { buildEmptySnapshot, type TripSnapshot } from "@/sync/trips/snapshot";
import { indexSnapshot } from "@/sync/trips/tripIndex";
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
    hasAcceptedTerms: true,
    emailAlerts: true,
    emailTripNews: true,
    notificationLevels: {},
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
    ...BLANK_CONTENT,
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
    datesTentative: false,
    chosenPermitId: null,
    planOffsetDays: 0,
    currency: "USD",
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

/** Writes `snapshots` in order, as Maya's app does. */
export async function writeSnapshots(disk, snapshots: TripSnapshot[]) {
  const storage = createUserStorage(
    disk.connect(),
    "maya",
    new AbortController().signal,
    assert.fail,
  );
  const state = createSyncState(buildSession().profile);
  const context = { store: createStore(), state, clock: Date, storage, createId: randomUUID };
  const results = [];
  for (const snapshot of snapshots) {
    const indexed = indexSnapshot(undefined, snapshot, { userId: "maya" });
    context.store.set(state.tripIndex, index => ({ ...index, [snapshot.trip.id]: indexed }));
    results.push(await writeSnapshot(context, snapshot));
  }
  return { storage, results };
}

export function listStoredTripIds({ disk }) {
  return [...disk.values.keys()].flatMap(key => key.split("/trip/")[1] ?? []);
}

/** Returns an offline device that has just launched with `snapshots` saved. */
export async function launchWithTrips(...snapshots: TripSnapshot[]) {
  const device = createTestDevice();
  await writeSnapshots(device.disk, snapshots);
  await device.manager.signIn(buildSession());
  await device.engine.handleBackground();
  await device.restart();
  await device.clock.advance(0);
  return device;
}

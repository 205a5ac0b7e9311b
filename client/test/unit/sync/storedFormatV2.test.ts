// The fixture has a record of each kind, and a waiting change of each type, of 2.0.0. Never regenerate it after its release.
import { beforeAll, expect, test } from "vitest";
import { describeSubmission } from "@/sync/outbox/submission";
import { readTrip } from "@/sync/storage/tripValues";
import storedValues from "../../fixtures/deviceStorage.v2.json";
import { loadFixtureDisk } from "../support/memoryDisk";
import { createTestDevice } from "../support/testDevice";

const device = createTestDevice({ disk: loadFixtureDisk(storedValues) });
beforeAll(() => device.manager.start());

function listStoredData(keyPart: string) {
  return Object.entries(storedValues).flatMap(([key, value]) =>
    key.includes(keyPart) ? [value.data] : [],
  );
}

const [manifest] = listStoredData("/trip/");

test("each waiting change is read with all of its fields, in order", () => {
  const stored = listStoredData("/outbox/").filter(({ state }) => state.status !== "refused");

  expect(device.read(device.engine.selectors.waitingSubmissions)).toMatchObject(stored);
});

test("each waiting change has a description", () => {
  const descriptions = device
    .read(device.engine.selectors.waitingSubmissions)
    .map(describeSubmission);

  expect(descriptions.filter(text => /^$|undefined/.test(text))).toEqual([]);
});

test("each saved record is read with all of its fields", async () => {
  const expected = { trip: manifest.trip };
  for (const { id, kind } of manifest.chunks) {
    expected[kind] = [...(expected[kind] ?? []), ...listStoredData(id).flat()];
  }

  const { snapshot } = await readTrip(device.engine.storage, manifest.trip.id);

  expect(snapshot).toMatchObject(expected);
});

test("the saved trip opens with the outbox applied", async () => {
  const view = await device.openTrip(manifest.trip.id);

  expect(view.pendingIds).toContain(manifest.trip.id);
});

test("the draft is read with the message that it replies to", () => {
  const [stored] = listStoredData("/draft/");

  expect(device.read(device.engine.selectors.getDraft(manifest.trip.id))).toEqual(stored);
});

import { createStore } from "jotai/vanilla";
import { expect, test } from "vitest";
import { createSyncState } from "@/sync/state";
import { writeSnapshot } from "@/sync/storage/budget";
import { createUserStorage } from "@/sync/storage/userStorage";
import { tripSnapshotSchema } from "@/sync/trips/snapshot";
import { indexSnapshot } from "@/sync/trips/tripIndex";
import { createMemoryDisk } from "../support/memoryDisk";
import {
  buildItem,
  buildList,
  buildMessage,
  buildSession,
  buildTripSnapshot,
} from "../support/savedTrips";

async function writeSnapshots(snapshots) {
  const disk = createMemoryDisk();
  const storage = createUserStorage(disk.connect(), "maya", new AbortController().signal);
  const context = {
    store: createStore(),
    state: createSyncState(buildSession().profile),
    clock: Date,
    storage,
  };
  const results = [];
  for (const snapshot of snapshots) {
    const indexed = indexSnapshot(undefined, snapshot, { userId: "maya", lastReadAt: "" });
    context.store.set(context.state.tripIndex, index => ({
      ...index,
      [snapshot.trip.id]: indexed,
    }));
    results.push(await writeSnapshot(context, snapshot));
  }
  return { disk, storage, results };
}

/** About 1.3 kB an item. */
function buildLargeTrip(date: string, itemCount = 1000) {
  const gear = buildList(itemCount, index => buildItem(index, { note: "n".repeat(1000) }));
  return buildTripSnapshot({ id: date, date, gear });
}

test("of 3,000 long messages, only the newest are stored", async () => {
  const messages = buildList(3000, index => buildMessage(index, { text: "🏕".repeat(1000) }));

  const { disk, storage } = await writeSnapshots([buildTripSnapshot({ messages })]);

  const stored = await storage.read("trip/trip", tripSnapshotSchema);
  expect(disk.countUsedBytes()).toBeLessThan(250_000);
  expect(stored.messages).toEqual(messages.slice(-stored.messages.length));
  expect(stored.hasOlderMessages).toBe(true);
});

test("over the budget, a sooner trip evicts the farthest", async () => {
  const { storage } = await writeSnapshots(
    ["2099-03-01", "2099-02-01", "2099-01-01"].map(date => buildLargeTrip(date)),
  );

  expect(await storage.listKeys()).toEqual(["trip/2099-02-01", "trip/2099-01-01"]);
});

test("over the budget, a past trip evicts no upcoming trip", async () => {
  const { results } = await writeSnapshots(
    ["2099-01-01", "2099-02-01", "2020-01-01"].map(date => buildLargeTrip(date)),
  );

  expect(results).toEqual([true, true, false]);
});

test("a trip that Android could not read back is not written", async () => {
  const { disk, results } = await writeSnapshots([buildLargeTrip("2099-01-01", 1600)]);

  expect(results).toEqual([false]);
  expect(disk.values.size).toBe(0);
});

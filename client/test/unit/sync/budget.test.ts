import fc from "fast-check";
import { expect, test } from "vitest";
import { collection as gearCollection } from "@/sync/kinds/gear";
import { MAX_VALUE_BYTES } from "@/sync/storage/format";
import { readTrip } from "@/sync/storage/tripValues";
import { putRecord } from "@/sync/trips/collections";
import { createMemoryDisk } from "../support/memoryDisk";
import {
  buildItem,
  buildList,
  buildMessage,
  buildTripSnapshot,
  listStoredTripIds,
  writeSnapshots,
} from "../support/savedTrips";

async function writeWithinBudget(snapshots, tripBudgetBytes = 3_000_000) {
  const disk = Object.assign(createMemoryDisk(), { tripBudgetBytes });
  return { disk, ...(await writeSnapshots(disk, snapshots)) };
}

/** About 1.3 kB an item. */
function buildLargeTrip(date: string, itemCount = 1000) {
  const gear = buildList(itemCount, index => buildItem(index, { note: "n".repeat(1000) }));
  return buildTripSnapshot({ id: date, date, gear });
}

test("of 3,000 long messages, only the newest are stored", async () => {
  const messages = buildList(3000, index => buildMessage(index, { text: "🏕".repeat(1000) }));

  const { disk, storage } = await writeWithinBudget([buildTripSnapshot({ messages })]);

  const { snapshot: stored } = await readTrip(storage, "trip");
  expect(disk.countUsedBytes()).toBeLessThan(250_000);
  expect(stored.messages).toEqual(messages.slice(-stored.messages.length));
  expect(stored.hasOlder.messages).toBe(true);
});

test("over the budget, a sooner trip evicts the farthest", async () => {
  const result = await writeWithinBudget(
    ["2099-03-01", "2099-02-01", "2099-01-01"].map(date => buildLargeTrip(date)),
  );

  expect(listStoredTripIds(result)).toEqual(["2099-02-01", "2099-01-01"]);
  expect(result.disk.countUsedBytes()).toBeLessThan(3_000_000);
});

test("over the budget, a past trip evicts no upcoming trip", async () => {
  const { results } = await writeWithinBudget(
    ["2099-01-01", "2099-02-01", "2020-01-01"].map(date => buildLargeTrip(date)),
  );

  expect(results).toEqual([true, true, false]);
});

test("a gear list at every limit is stored in values that Android can read back", async () => {
  const packedBy = buildList(100, index => String(index).padStart(36, "0"));
  const fields = { note: "🏕".repeat(1000), everyoneBrings: true, packedBy };
  const snapshot = buildTripSnapshot({ gear: buildList(2000, index => buildItem(index, fields)) });

  const { disk, storage } = await writeWithinBudget([snapshot], 100_000_000);

  const sizes = [...disk.values.values()].map(value => Buffer.byteLength(value));
  expect(Math.max(...sizes)).toBeLessThan(MAX_VALUE_BYTES);
  expect((await readTrip(storage, "trip")).snapshot).toEqual(snapshot);
});

test.each([
  ["a tick", { packed: true }],
  ["a deletion", { deleted: true }],
])("%s rewrites a small part of a large trip", async (_name, fields) => {
  const snapshot = buildLargeTrip("2099-01-01", 2000);
  const { disk } = await writeWithinBudget([snapshot]);
  const oldValues = new Set(disk.values.values());

  await writeSnapshots(disk, [
    putRecord(snapshot, gearCollection, { ...snapshot.gear[3], ...fields }),
  ]);

  const newValues = [...disk.values.values()].filter(value => !oldValues.has(value));
  expect(newValues.join("").length).toBeLessThan(disk.countUsedBytes() / 10);
});

test("a kill at any write leaves the old trip or the new one, whole", async () => {
  const before = buildTripSnapshot({ gear: buildList(300, buildItem) });
  const editsArbitrary = fc.array(fc.record({ index: fc.nat(320), deleted: fc.boolean() }), {
    minLength: 1,
  });
  const property = fc.asyncProperty(editsArbitrary, fc.nat(8), async (edits, writeCount) => {
    const after = edits.reduce(
      (snapshot, { index, deleted }) =>
        putRecord(snapshot, gearCollection, buildItem(index, { packed: true, deleted })),
      { ...before, stamp: 11 },
    );
    const { disk, storage } = await writeWithinBudget([before]);
    let remainingCount = writeCount;
    disk.beforeWrite = () => {
      if (remainingCount-- <= 0) throw new Error("The app was killed");
    };

    const { results } = await writeSnapshots(disk, [after]);

    expect((await readTrip(storage, "trip")).snapshot).toEqual(results[0] ? after : before);
  });
  await fc.assert(property, { seed: 1, numRuns: 30 });
});

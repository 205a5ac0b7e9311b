import { expect, test } from "vitest";
import { listDependents } from "@/sync/outbox/dependents";
import type { Submission } from "@/sync/outbox/submission";

/** Returns the indexes of the changes that depend on the first. */
function listDependentIndexes(...changes: object[]) {
  const outbox = changes.map((change, index) => ({
    id: String(index),
    sequence: index,
    change: { tripId: "trip", ...change },
    state: { status: "queued" },
  })) as Submission[];
  return listDependents(outbox, outbox[0] as Submission).map(({ sequence }) => sequence);
}

const addStove = { type: "gear.add", items: [{ id: "stove" }] };
const buildEdit = (itemId: string) => ({ type: "gear.edit", itemId, patch: { note: "Blue" } });

test("a change to a record depends on the change that creates it", () => {
  expect(listDependentIndexes(addStove, buildEdit("tent"), buildEdit("stove"))).toEqual([2]);
});

test("a dependent's own dependents are included", () => {
  const split = { type: "gear.claim", itemId: "stove", claim: { split: { id: "part" } } };

  expect(listDependentIndexes(addStove, split, buildEdit("part"))).toEqual([1, 2]);
});

test("two edits of one record are independent", () => {
  expect(listDependentIndexes(buildEdit("stove"), buildEdit("stove"))).toEqual([]);
});

test("a new trip's changes depend on it, and another trip's do not", () => {
  const otherTripEdit = { ...buildEdit("tent"), tripId: "other" };

  expect(listDependentIndexes({ type: "trip.create" }, addStove, otherTripEdit)).toEqual([1]);
});

const claimStove = { type: "gear.claim", itemId: "stove", claim: {} };
const tickStove = { ...buildEdit("stove"), patch: { packed: true, expectedAssigneeId: "ana" } };

test("a tick depends on its claim, and an edit does not", () => {
  expect(listDependentIndexes(claimStove, buildEdit("stove"), tickStove)).toEqual([2]);
});

test("a tick after a second claim does not depend on the first", () => {
  const unclaim = { type: "gear.unclaim", itemId: "stove" };

  expect(listDependentIndexes(claimStove, unclaim, claimStove, tickStove)).toEqual([1]);
});

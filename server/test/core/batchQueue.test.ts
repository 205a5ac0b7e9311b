import { setImmediate } from "node:timers/promises";
import { expect, test } from "vitest";
import { createBatchQueue } from "../../src/core/batchQueue";

/** The first batch stays in progress until `finishFirstBatch` is called. */
function createRecordingQueue() {
  const batches: string[][] = [];
  let finishFirstBatch = () => {};
  const firstBatch = new Promise<void>(resolve => {
    finishFirstBatch = resolve;
  });
  const queue = createBatchQueue<string>(items => {
    batches.push(items);
    return firstBatch;
  });
  return { queue, batches, finishFirstBatch };
}

test("an idle queue starts a batch without a delay", async () => {
  const { queue, batches } = createRecordingQueue();

  queue.add("a");
  await setImmediate();

  expect(batches).toEqual([["a"]]);
});

test("items added during a batch form one further batch, without duplicates", async () => {
  const { queue, batches, finishFirstBatch } = createRecordingQueue();
  queue.add("a");
  await setImmediate();

  for (const item of ["b", "a", "b"]) queue.add(item);
  finishFirstBatch();
  await queue.flush();

  expect(batches).toEqual([["a"], ["b", "a"]]);
});

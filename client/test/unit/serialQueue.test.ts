import { setImmediate } from "node:timers/promises";
import { expect, test } from "vitest";
import { createSerialQueue } from "@/core/serialQueue";

test("an operation starts only after the previous one has finished", async () => {
  const enqueueOperation = createSerialQueue();
  const finishedNames: string[] = [];

  enqueueOperation(async () => finishedNames.push(await setImmediate("slow")));
  await enqueueOperation(async () => finishedNames.push("fast"));

  expect(finishedNames).toEqual(["slow", "fast"]);
});

test("a rejection affects only its own operation", async () => {
  const enqueueOperation = createSerialQueue();

  const results = await Promise.allSettled([
    enqueueOperation(() => Promise.reject(new Error("write failed"))),
    enqueueOperation(async () => "stored"),
  ]);

  expect(results).toMatchObject([{ status: "rejected" }, { value: "stored" }]);
});

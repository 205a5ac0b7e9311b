import { expect, test } from "vitest";
import { createWorkQueues, MAX_WAITING_COUNT } from "../../src/core/workQueue";

const waitForever = () => new Promise(() => {});

test("work past the waiting limit is refused at once", async () => {
  const queues = createWorkQueues();
  for (let index = 0; index <= MAX_WAITING_COUNT; index++) queues.run("a", waitForever);

  await expect(queues.run("a", waitForever)).rejects.toMatchObject({ status: 503 });
});

test("work with another key does not wait", async () => {
  const queues = createWorkQueues();
  queues.run("a", waitForever);

  expect(await queues.run("b", async () => "done")).toBe("done");
});

import { DAY_MS, MINUTE_MS } from "@trailmuster/contract/durations";
import { expect, test } from "vitest";
import { toInstant } from "../../src/database/columns";
import { createNewsCrew, createNewsHelpers } from "../news/support";
import { useSharedServer } from "../support/serverFixture";
import { addTask } from "./planRecords";

const server = useSharedServer();
const { sendNewsAfter, getMails, getSubjects } = createNewsHelpers(server);

const getDateInDays = dayCount => toInstant(server.clock.now() + dayCount * DAY_MS).slice(0, 10);
const countReminders = user => getSubjects(user).filter(text => / is due /.test(text)).length;

/** Maya adds a task that is due in ten days. */
async function createDueTask(getFields) {
  const crew = await createNewsCrew(server);
  const dueDate = getDateInDays(10);
  const task = await addTask(crew.maya, crew.tripPath, { dueDate, ...getFields(crew) });
  await sendNewsAfter(DAY_MS);
  const delayMs = Date.parse(`${dueDate}T16:00Z`) - DAY_MS - server.clock.now();
  return { ...crew, task, delayMs };
}

test("the owner gets one reminder, on the morning before the due date", async () => {
  const { maya, sam, delayMs } = await createDueTask(crew => ({ assigneeId: crew.sam.id }));

  await sendNewsAfter(delayMs - MINUTE_MS);
  expect(countReminders(sam)).toBe(0);

  await sendNewsAfter(MINUTE_MS);
  await sendNewsAfter(DAY_MS);
  expect([maya, sam].map(countReminders)).toEqual([0, 1]);
});

test("an Everyone task reminds only those who have not done it", async () => {
  const { maya, sam, priya, task, delayMs } = await createDueTask(() => ({ everyone: true }));
  await sam.patch(task.path, { done: true });

  await sendNewsAfter(delayMs);

  expect([maya, sam, priya].map(countReminders)).toEqual([1, 0, 1]);
});

test("a task with no owner reminds its author", async () => {
  const { maya, sam, delayMs } = await createDueTask(() => ({}));

  await sendNewsAfter(delayMs);

  expect([maya, sam].map(countReminders)).toEqual([1, 0]);
});

test("the mail three days before the trip lists a person's open tasks", async () => {
  const { sam, tripPath } = await createNewsCrew(server, { startDate: getDateInDays(10) });
  await addTask(sam, tripPath, { assigneeId: sam.id });

  await sendNewsAfter(8 * DAY_MS);

  expect(getMails(sam).map(mail => mail.text)).toContainEqual(
    expect.stringContaining("To do\n- Buy fuel"),
  );
});

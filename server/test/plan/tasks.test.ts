import { expect, test } from "vitest";
import { addGuest } from "../members/guests";
import { useSharedServer } from "../support/serverFixture";
import { createCrew } from "../support/tripScenario";
import { addTask, fetchAddressedActivity, fetchRecords } from "./planRecords";

const server = useSharedServer();

async function createTaskCrew() {
  const { organizer: maya, member: sam, trip, tripPath } = await createCrew(server);
  return { maya, sam, trip, tripPath, fetchTasks: () => fetchRecords(maya, tripPath, "task") };
}

test("an Everyone task is done per person, and a host ticks for a guest", async () => {
  const { maya, sam, trip, tripPath, fetchTasks } = await createTaskCrew();
  const guestId = await addGuest(sam, trip.id);
  const task = await addTask(maya, tripPath, { everyone: true });

  await sam.patch(task.path, { done: true });
  await sam.patch(task.path, { done: true, memberId: guestId });

  expect(await fetchTasks()).toMatchObject([{ done: false, doneBy: [sam.id, guestId] }]);
});

test("nobody ticks another account's part of an Everyone task", async () => {
  const { maya, sam, tripPath } = await createTaskCrew();
  const task = await addTask(maya, tripPath, { everyone: true });

  expect((await maya.patch(task.path, { done: true, memberId: sam.id })).status).toBe(403);
});

test("a late tick of one's own part does not finish what is now another's task", async () => {
  const { maya, sam, tripPath } = await createTaskCrew();
  const task = await addTask(maya, tripPath, { everyone: true });
  await maya.patch(task.path, { assigneeId: maya.id });

  const response = await sam.patch(task.path, { done: true, memberId: sam.id });

  expect(response).toMatchObject({ status: 409, body: { code: "task_changed" } });
});

test("a task cannot be for one person and for everyone", async () => {
  const { maya, sam, tripPath } = await createTaskCrew();
  const task = await addTask(maya, tripPath);

  expect((await maya.patch(task.path, { assigneeId: sam.id, everyone: true })).status).toBe(400);
});

test("an owner is told what others do to their task", async () => {
  const { maya, sam, tripPath } = await createTaskCrew();

  const task = await addTask(maya, tripPath, { assigneeId: sam.id });
  await maya.patch(task.path, { dueDate: "2099-07-30" });
  await maya.patch(task.path, { assigneeId: maya.id });

  expect(await fetchAddressedActivity(sam, tripPath)).toEqual([
    "Maya gave the task “Buy fuel” to you",
    "Maya made “Buy fuel” due Jul 30",
    "Maya took over the task “Buy fuel”",
  ]);
});

test("leaving releases a person's tasks, and a finished one stays done", async () => {
  const { maya, sam, tripPath, fetchTasks } = await createTaskCrew();
  await addTask(maya, tripPath, { assigneeId: sam.id });
  const finished = await addTask(maya, tripPath, { assigneeId: sam.id });
  await sam.patch(finished.path, { done: true });

  await sam.delete(`${tripPath}/members/${sam.id}`);

  expect(await fetchTasks()).toMatchObject([
    { assigneeId: null, done: false },
    { assigneeId: null, done: true },
  ]);
});

test("two people who add the same suggestion add one task", async () => {
  const { maya, sam, tripPath, fetchTasks } = await createTaskCrew();

  await Promise.all([maya, sam].map(user => addTask(user, tripPath, { skipIfListed: true })));

  expect(await fetchTasks()).toHaveLength(1);
});

import { getGoingMembers } from "@trailmuster/contract/members";
import {
  applyTaskPatch,
  buildTask,
  isTitleListed,
  listPendingMemberIds,
  type NewTask,
  TASK_TEXT_LABELS,
  type Task,
  type TaskPatch,
} from "@trailmuster/contract/tasks";
import { findCurrentMembers } from "../members/repository";
import { recordTextEdit } from "../textEdits/service";
import type { LockedTrip, TripWrite } from "../tripCore/tripTransaction";
import { findPlanRecords, savePlanRecords } from "./repository";
import {
  assertJoined,
  findUndeletedRecord,
  notifyMembers,
  prepareCreation,
  requirePlanRecord,
} from "./writes";

async function findPendingMemberIds({ tx, tripId }: LockedTrip, task: Task): Promise<string[]> {
  const members = task.everyone ? await findCurrentMembers(tx, tripId) : [];
  const goingIds = getGoingMembers(members).map(({ id }) => id);
  return listPendingMemberIds(task, goingIds);
}

async function notifyAssignment(
  write: TripWrite,
  task: Task,
  previousIds: string[],
): Promise<void> {
  const { title, assigneeId, everyone } = task;
  const memberIds = [...previousIds, ...(await findPendingMemberIds(write, task))];
  await notifyMembers(
    write,
    assigneeId === write.actor.memberId
      ? { type: "task.taken", title, memberIds }
      : { type: "task.assigned", title, memberIds, assigneeId, everyone },
  );
}

async function notifyEdit(write: TripWrite, stored: Task, edited: Task): Promise<void> {
  const { title, assigneeId, dueDate, done } = edited;
  if (assigneeId !== stored.assigneeId || edited.everyone !== stored.everyone) {
    await notifyAssignment(write, edited, await findPendingMemberIds(write, stored));
  } else if (assigneeId && done !== stored.done) {
    await notifyMembers(write, { type: "task.marked", title, done, memberIds: [assigneeId] });
  } else if (dueDate !== stored.dueDate) {
    const memberIds = await findPendingMemberIds(write, edited);
    await notifyMembers(write, { type: "task.rescheduled", title, dueDate, memberIds });
  }
}

export async function addTask(write: TripWrite, fields: NewTask): Promise<void> {
  const record = await prepareCreation(write, "tasks", fields.id);
  if (!record) return;
  if (fields.skipIfListed) {
    const tasks = await findPlanRecords(write.tx, write.tripId, "tasks");
    if (isTitleListed(tasks, fields.title)) return;
  }
  if (fields.assigneeId) await assertJoined(write, fields.assigneeId);
  const task = buildTask(record, fields);
  await savePlanRecords(write, "tasks", [task]);
  await notifyAssignment(write, task, []);
}

export async function editTask(write: TripWrite, taskId: string, patch: TaskPatch): Promise<void> {
  const stored = await requirePlanRecord(write, "tasks", taskId);
  if (patch.assigneeId) await assertJoined(write, patch.assigneeId);
  const edited = applyTaskPatch(write.actor, stored, patch);
  await savePlanRecords(write, "tasks", [edited]);
  await recordTextEdit(write, {
    labels: TASK_TEXT_LABELS,
    stored,
    patch,
    recordName: edited.title,
  });
  await notifyEdit(write, stored, edited);
}

export async function deleteTask(write: TripWrite, taskId: string): Promise<void> {
  const task = await findUndeletedRecord(write, "tasks", taskId);
  if (!task) return;
  await savePlanRecords(write, "tasks", [
    { ...task, title: "", assigneeId: null, dueDate: null, doneBy: [], deleted: true },
  ]);
  if (task.done) return;
  const memberIds = [...(await findPendingMemberIds(write, task)), task.createdBy];
  await notifyMembers(write, { type: "task.deleted", title: task.title, memberIds });
}

/** A task that the member finished stays done. */
export async function releaseTasks(trip: LockedTrip, memberId: string): Promise<void> {
  const tasks = await findPlanRecords(trip.tx, trip.tripId, "tasks");
  const released = tasks
    .filter(task => task.assigneeId === memberId || task.doneBy.includes(memberId))
    .map(task => ({
      ...task,
      assigneeId: null,
      doneBy: task.doneBy.filter(id => id !== memberId),
    }));
  await savePlanRecords(trip, "tasks", released);
}

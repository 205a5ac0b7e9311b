import * as z from "zod";
import { ApiError, createForbiddenError } from "./errors";
import { TEXT_LIMITS } from "./limits";
import { type Actor, canActFor, normalizeName } from "./members";
import { type PlanRecord, planRecordSchema, setMemberId } from "./planRecords";
import { calendarDateSchema, idSchema } from "./primitives";
import { seenSchema } from "./seenText";
import { createRequiredTextSchema } from "./text";

export const taskSchema = planRecordSchema.extend({
  title: z.string(),
  assigneeId: z.string().nullable(),
  /** True if each person does it for themselves. It then has no assignee, and uses `doneBy`. */
  everyone: z.boolean(),
  dueDate: z.string().nullable(),
  done: z.boolean(),
  doneBy: z.array(z.string()),
});
export type Task = z.infer<typeof taskSchema>;

export const taskFieldsSchema = z.object({
  title: createRequiredTextSchema("Title", TEXT_LIMITS.planTitle),
  assigneeId: idSchema.nullable(),
  everyone: z.boolean("everyone must be true or false."),
  dueDate: calendarDateSchema.nullable(),
});
export type TaskFields = z.infer<typeof taskFieldsSchema>;

const hasOneOwner = ({ assigneeId, everyone }: Partial<TaskFields>): boolean =>
  !(assigneeId && everyone);
const TWO_OWNERS_MESSAGE = "A task is for one person or for everyone, not both.";

export const newTaskSchema = taskFieldsSchema
  .extend({
    id: idSchema,
    assigneeId: taskFieldsSchema.shape.assigneeId.default(null),
    everyone: taskFieldsSchema.shape.everyone.default(false),
    dueDate: taskFieldsSchema.shape.dueDate.default(null),
    /** Adds nothing if a task has this title already. */
    skipIfListed: z.boolean("skipIfListed must be true or false.").optional(),
  })
  .refine(hasOneOwner, TWO_OWNERS_MESSAGE);
export type NewTask = z.infer<typeof newTaskSchema>;

export const taskPatchSchema = taskFieldsSchema
  .extend({
    done: z.boolean("done must be true or false."),
    /** Whose part of an Everyone task `done` is about. It defaults to the caller. */
    memberId: idSchema,
    seen: seenSchema,
  })
  .partial()
  .refine(hasOneOwner, TWO_OWNERS_MESSAGE);
export type TaskPatch = z.infer<typeof taskPatchSchema>;

export const TASK_TEXT_LABELS = { title: "title" } as const;

export function isTitleListed(tasks: readonly Task[], title: string): boolean {
  const normalizedTitle = normalizeName(title);
  return tasks.some(task => normalizeName(task.title) === normalizedTitle);
}

export function buildTask(record: PlanRecord, { skipIfListed, ...fields }: NewTask): Task {
  return { ...record, ...fields, done: false, doneBy: [] };
}

function applyTaskFields(task: Task, fields: Partial<TaskFields>): Task {
  const everyone = fields.assigneeId ? false : (fields.everyone ?? task.everyone);
  const edited = { ...task, ...fields, everyone };
  if (everyone === task.everyone) return edited;
  return { ...edited, assigneeId: everyone ? null : edited.assigneeId, done: false, doneBy: [] };
}

export function applyTaskPatch(
  actor: Actor,
  stored: Task,
  { done, memberId, seen, ...fields }: TaskPatch,
): Task {
  const task = applyTaskFields(stored, fields);
  if (done === undefined) return task;
  if (task.everyone) {
    const doerId = memberId ?? actor.memberId;
    if (!canActFor(actor, doerId)) throw createForbiddenError("Each person ticks their own.");
    return { ...task, doneBy: setMemberId(task.doneBy, doerId, done) };
  }
  if (memberId !== undefined && memberId !== task.assigneeId) {
    throw new ApiError(409, "task_changed", `${task.title} is no longer a task for everyone.`);
  }
  return { ...task, done };
}

/** Returns who has yet to do `task`, of its assignee or, for Everyone, of `goingIds`. */
export function listPendingMemberIds(task: Task, goingIds: readonly string[]): string[] {
  if (task.everyone) return goingIds.filter(id => !task.doneBy.includes(id));
  return task.assigneeId === null || task.done ? [] : [task.assigneeId];
}

export function isTaskFinished(task: Task, goingIds: readonly string[]): boolean {
  return task.everyone ? listPendingMemberIds(task, goingIds).length === 0 : task.done;
}

/** Soonest due first, then those with no due date. */
export function getTaskSortKey({ dueDate, createdAt, id }: Task): string {
  return `${dueDate ?? "none"}/${createdAt}/${id}`;
}

/** Returns the tasks that any of `memberIds` has yet to do, soonest due first. */
export function listOpenTasks(tasks: readonly Task[], memberIds: readonly string[]): Task[] {
  return tasks
    .filter(task => listPendingMemberIds(task, memberIds).some(id => memberIds.includes(id)))
    .sort((a, b) => (getTaskSortKey(a) < getTaskSortKey(b) ? -1 : 1));
}

/** `today` is the viewer's local date. A task that is due today is not overdue. */
export function isOverdue({ dueDate }: Pick<Task, "dueDate">, today: string): boolean {
  return dueDate !== null && dueDate < today;
}

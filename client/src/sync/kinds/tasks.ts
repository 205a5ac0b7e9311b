import icon from "@iconify-icons/mdi/checkbox-marked-circle-outline";
import {
  applyTaskPatch,
  buildTask,
  getTaskSortKey,
  isTitleListed,
  newTaskSchema,
  taskPatchSchema,
} from "@trailmuster/contract/tasks";
import * as z from "zod";
import { type ChangeDefinition, defineTripChange } from "../changeDefinition";
import { type Collection, putRecord, updateRecord } from "../trips/collections";
import { prepareCreation } from "./planChanges";

export const collection: Collection<"tasks"> = {
  name: "tasks",
  getKey: task => task.id,
  getSortKey: getTaskSortKey,
};

interface TaskChange {
  tripId: string;
  taskId: string;
}

const taskSubject = {
  icon,
  getSubjectIds: ({ taskId }) => [taskId],
  getSubjectName: ({ taskId }, { view }) =>
    view?.tasks.find(({ id }) => id === taskId)?.title ?? "a deleted task",
} satisfies Partial<ChangeDefinition<TaskChange>>;

function getTaskUrl({ tripId, taskId }: TaskChange): string {
  return `/trips/${tripId}/tasks/${taskId}`;
}

export const changes = [
  defineTripChange({
    type: "task.add",
    fields: { task: newTaskSchema },
    icon,
    buildRequest: ({ tripId, task }) => ({
      method: "POST",
      url: `/trips/${tripId}/tasks`,
      data: task,
    }),
    apply(snapshot, { task }, context) {
      if (task.skipIfListed && isTitleListed(snapshot.tasks, task.title)) return snapshot;
      const record = prepareCreation(snapshot, "tasks", task.id, context);
      return record ? putRecord(snapshot, collection, buildTask(record, task)) : snapshot;
    },
    getSubjectIds: ({ task }) => [task.id],
    getCreatedIds: ({ task }) => [task.id],
    getRequiredIds: ({ task }) => [task.assigneeId],
    describe: ({ task }) => `Add the task “${task.title}”`,
    listTypedText: ({ task }) => [task.title],
  }),

  defineTripChange({
    type: "task.edit",
    fields: { taskId: z.string(), patch: taskPatchSchema },
    ...taskSubject,
    buildRequest: change => ({ method: "PATCH", url: getTaskUrl(change), data: change.patch }),
    apply: (snapshot, { taskId, patch }, { actor }) =>
      updateRecord(snapshot, collection, taskId, task => applyTaskPatch(actor, task, patch)),
    getRequiredIds: ({ patch }) => [patch.assigneeId, patch.memberId],
    describe: ({ patch: { done } }, title) =>
      done === undefined ? `Edit “${title}”` : `Mark “${title}” as ${done ? "done" : "not done"}`,
    listTypedText: ({ patch }) => [patch.title],
  }),

  defineTripChange({
    type: "task.delete",
    fields: { taskId: z.string() },
    ...taskSubject,
    buildRequest: change => ({ method: "DELETE", url: getTaskUrl(change) }),
    apply: (snapshot, { taskId }) => ({
      ...snapshot,
      tasks: snapshot.tasks.filter(({ id }) => id !== taskId),
    }),
    describe: (_change, title) => `Delete “${title}”`,
    listTypedText: () => [],
  }),
];

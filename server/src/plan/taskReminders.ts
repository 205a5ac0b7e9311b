import { addCalendarDays } from "@trailmuster/contract/calendarDays";
import { formatDay } from "@trailmuster/contract/dates";
import { getGoingMembers, type Member } from "@trailmuster/contract/members";
import { listPendingMemberIds } from "@trailmuster/contract/tasks";
import type { Executor } from "../database/connection";
import { getMorningMs } from "../notices/reminderTime";
import type { OpenItemList, Reminder } from "../tripCore/kind";
import type { TripRow } from "../tripCore/models";
import { findPlanRecords } from "./repository";

const getTasksPath = (tripId: string): string => `/app/trips/${tripId}/plan/tasks`;

export async function listUnfinishedTasks(
  executor: Executor,
  tripId: string,
  goingIds: string[],
): Promise<OpenItemList> {
  const tasks = await findPlanRecords(executor, tripId, "tasks");
  return {
    heading: "To do",
    path: getTasksPath(tripId),
    items: tasks.map(task => ({
      text: task.title,
      memberIds: listPendingMemberIds(task, goingIds),
    })),
  };
}

/** One reminder a task, from the morning before its due date. With no owner, its author gets it. */
export async function listTaskReminders(
  executor: Executor,
  trip: TripRow,
  members: Member[],
): Promise<Reminder[]> {
  const goingIds = getGoingMembers(members).map(({ id }) => id);
  const tasks = await findPlanRecords(executor, trip.id, "tasks");
  return tasks.flatMap(task => {
    const { dueDate } = task;
    if (dueDate === null || task.done) return [];
    const hasOwner = task.everyone || task.assigneeId !== null;
    const dueAtMs = getMorningMs(trip, addCalendarDays(dueDate, -1));
    return {
      key: `${task.id}/${dueDate}`,
      memberIds: hasOwner ? listPendingMemberIds(task, goingIds) : [task.createdBy],
      dueAtMs,
      expiresAtMs: getMorningMs(trip, addCalendarDays(dueDate, 1)),
      title: `${task.title} is due ${formatDay(dueDate, dueAtMs)}`,
      lines: [],
      path: getTasksPath(trip.id),
    };
  });
}

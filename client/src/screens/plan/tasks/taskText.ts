import { countDaysBetween } from "@trailmuster/contract/calendarDays";
import { formatDay } from "@trailmuster/contract/dates";
import {
  isTaskFinished,
  listOpenTasks,
  listPendingMemberIds,
  type Task,
} from "@trailmuster/contract/tasks";
import { parseISO } from "date-fns/parseISO";
import { findMembers, formatCrew } from "../planMembers";
import type { PlanScope } from "../usePlanScope";

export function formatDueDate(dueDate: string, today: string): string {
  const daysLeft = countDaysBetween(today, dueDate);
  if (daysLeft === 0) return "Due today";
  if (daysLeft === 1) return "Due tomorrow";
  const day = formatDay(dueDate, parseISO(today).getTime());
  return daysLeft < 0 ? `Overdue · was due ${day}` : `Due ${day}`;
}

export function formatOwner(task: Task, scope: PlanScope): string {
  const { actor, members, ownIds, goingIds } = scope;
  if (task.assigneeId) return formatCrew(findMembers(members, [task.assigneeId]), scope);
  if (!task.everyone) return task.done ? "" : "Nobody yet";
  const pendingIds = listPendingMemberIds(task, goingIds);
  const progress = `Everyone · ${goingIds.length - pendingIds.length} of ${goingIds.length} done`;
  // The row's checkbox is the actor's own, so it looks finished while their guests are pending.
  const guestIds = task.doneBy.includes(actor.memberId)
    ? pendingIds.filter(id => ownIds.includes(id))
    : [];
  if (guestIds.length === 0) return progress;
  return `${progress} · Still to do for ${formatCrew(findMembers(members, guestIds), scope)}`;
}

/** "2 left for you · 5 in all". */
export function formatTaskSummary(tasks: readonly Task[], { ownIds, goingIds }: PlanScope): string {
  const openTasks = tasks.filter(task => !isTaskFinished(task, goingIds));
  if (openTasks.length === 0) return "All done";
  const ownCount = listOpenTasks(openTasks, ownIds).length;
  return `${ownCount || "None"} left for you · ${openTasks.length} in all`;
}

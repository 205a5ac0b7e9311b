import * as z from "zod";
import { formatDay } from "../dates";
import { formatDayShift } from "../planItemRules";
import { joinTerms } from "../text";
import { defineAction } from "./definition";

const affectedFields = { memberIds: z.array(z.string()) };
const itemFields = { title: z.string(), date: z.string(), ...affectedFields };
const taskFields = { title: z.string(), ...affectedFields };
const vehicleFields = { name: z.string(), driverId: z.string(), ...affectedFields };

/** Replaces `name`, which is "Dana's car" by default, when the driver's account is deleted. */
export const ERASED_VEHICLE_NAME = "a vehicle";

const listAffectedIds = (action: { memberIds: string[] }): string[] => action.memberIds;

function formatNames(ids: string[], getName: (memberId: string) => string): string {
  return joinTerms(ids.map(id => getName(id)));
}

const planItemActions = [
  defineAction({
    type: "plan.moved",
    fields: { dayCount: z.int() },
    describe: ({ dayCount }, { actorName }) =>
      `${actorName} moved the plan ${formatDayShift(dayCount)}`,
    listAffectedIds: () => [],
  }),
  defineAction({
    type: "planItem.assigned",
    fields: itemFields,
    describe: ({ title, date, memberIds }, { actorName, getName, nowMs }) =>
      `${actorName} gave ${title} on ${formatDay(date, nowMs)} to ${formatNames(memberIds, getName)}`,
    listAffectedIds,
  }),
  defineAction({
    type: "planItem.unassigned",
    fields: itemFields,
    describe: ({ title, date, memberIds }, { actorName, getName, nowMs }) =>
      `${actorName} took ${formatNames(memberIds, getName)} off ${title} on ${formatDay(date, nowMs)}`,
    listAffectedIds,
  }),
  defineAction({
    type: "planItem.rescheduled",
    fields: itemFields,
    describe: ({ title, date }, { actorName, nowMs }) =>
      `${actorName} moved ${title} to ${formatDay(date, nowMs)}`,
    listAffectedIds,
  }),
  defineAction({
    type: "planItem.timeChanged",
    fields: itemFields,
    describe: ({ title, date }, { actorName, nowMs }) =>
      `${actorName} changed the time of ${title} on ${formatDay(date, nowMs)}`,
    listAffectedIds,
  }),
  defineAction({
    type: "planItem.deleted",
    fields: itemFields,
    describe: ({ title, date }, { actorName, nowMs }) =>
      `${actorName} deleted ${title} from the plan for ${formatDay(date, nowMs)}`,
    listAffectedIds,
  }),
];

const taskActions = [
  defineAction({
    type: "task.assigned",
    fields: { ...taskFields, assigneeId: z.string().nullable(), everyone: z.boolean() },
    describe({ title, assigneeId, everyone }, { actorName, getName }) {
      if (assigneeId) return `${actorName} gave the task “${title}” to ${getName(assigneeId)}`;
      if (everyone) return `${actorName} gave the task “${title}” to everyone`;
      return `${actorName} left the task “${title}” without an owner`;
    },
    listAffectedIds,
  }),
  defineAction({
    type: "task.taken",
    fields: taskFields,
    describe: ({ title }, { actorName }) => `${actorName} took over the task “${title}”`,
    listAffectedIds,
  }),
  defineAction({
    type: "task.rescheduled",
    fields: { ...taskFields, dueDate: z.string().nullable() },
    describe: ({ title, dueDate }, { actorName, nowMs }) =>
      dueDate
        ? `${actorName} made “${title}” due ${formatDay(dueDate, nowMs)}`
        : `${actorName} removed the due date of “${title}”`,
    listAffectedIds,
  }),
  defineAction({
    type: "task.marked",
    fields: { ...taskFields, done: z.boolean() },
    describe: ({ title, done }, { actorName }) =>
      `${actorName} marked “${title}” as ${done ? "done" : "not done"}`,
    listAffectedIds,
  }),
  defineAction({
    type: "task.deleted",
    fields: taskFields,
    describe: ({ title }, { actorName }) => `${actorName} deleted the task “${title}”`,
    listAffectedIds,
  }),
];

const vehicleActions = [
  defineAction({
    type: "vehicle.driverSet",
    fields: vehicleFields,
    describe: ({ name, driverId }, { actorName, getName }) =>
      `${actorName} made ${getName(driverId)} the driver of ${name}`,
    listAffectedIds,
  }),
  defineAction({
    type: "vehicle.noteChanged",
    fields: vehicleFields,
    describe: ({ name }, { actorName }) => `${actorName} changed the note on ${name}`,
    listAffectedIds,
  }),
  defineAction({
    type: "vehicle.seated",
    fields: vehicleFields,
    describe: ({ name, memberIds }, { actorName, getName }) =>
      `${actorName} gave ${formatNames(memberIds, getName)} a seat in ${name}`,
    listAffectedIds,
  }),
  defineAction({
    type: "vehicle.unseated",
    fields: vehicleFields,
    describe: ({ name, memberIds }, { actorName, getName }) =>
      `${actorName} took ${formatNames(memberIds, getName)} out of ${name}`,
    listAffectedIds,
  }),
  defineAction({
    type: "vehicle.displaced",
    fields: vehicleFields,
    describe: ({ name, memberIds }, { actorName, getName }) =>
      `${actorName} changed ${name}, which now has no seat for ${formatNames(memberIds, getName)}`,
    listAffectedIds,
  }),
  defineAction({
    type: "vehicle.deleted",
    fields: vehicleFields,
    describe: ({ name, memberIds }, { actorName, getName }) =>
      `${actorName} deleted ${name}, which leaves ${formatNames(memberIds, getName)} without a seat`,
    listAffectedIds,
  }),
  defineAction({
    type: "vehicle.departed",
    fields: vehicleFields,
    describe: ({ name, memberIds }, { getName }) =>
      `${name === ERASED_VEHICLE_NAME ? "A vehicle" : name} went with its driver, which leaves ${formatNames(memberIds, getName)} without a seat`,
    listAffectedIds,
    isActorTold: true,
  }),
];

export const planActions = [...planItemActions, ...taskActions, ...vehicleActions];

import { and, eq, not, or, sql } from "drizzle-orm";
import { omitStamp } from "../database/columns";
import { defineServerKind } from "../tripCore/kind";
import { memberships } from "../tripCore/models";
import { releasePlanItems } from "./itemService";
import { planItems, tasks, vehicles } from "./models";
import { listTaskReminders, listUnfinishedTasks } from "./taskReminders";
import { releaseTasks } from "./taskService";
import { eraseVehicleNames, releaseSeats } from "./vehicleService";

export const planItemKind = defineServerKind({
  name: "planItems",
  table: planItems,
  toRecord: omitStamp,
  firstFetchFilter: not(planItems.deleted),
  onDeparture: (trip, { member }) => releasePlanItems(trip, member.id),
  onAccountDeletion: "keep",
  dataExport: {
    key: "planItems",
    filter: and(
      not(planItems.deleted),
      or(
        eq(planItems.createdBy, memberships.id),
        sql`${memberships.id} = any(${planItems.memberIds})`,
      ),
    ),
  },
});

export const taskKind = defineServerKind({
  name: "tasks",
  table: tasks,
  toRecord: omitStamp,
  firstFetchFilter: not(tasks.deleted),
  onDeparture: (trip, { member }) => releaseTasks(trip, member.id),
  onAccountDeletion: "keep",
  listOpenItems: listUnfinishedTasks,
  listReminders: listTaskReminders,
  dataExport: {
    key: "tasks",
    filter: and(
      not(tasks.deleted),
      or(
        eq(tasks.createdBy, memberships.id),
        eq(tasks.assigneeId, memberships.id),
        sql`${memberships.id} = any(${tasks.doneBy})`,
      ),
    ),
  },
});

export const vehicleKind = defineServerKind({
  name: "vehicles",
  table: vehicles,
  toRecord: omitStamp,
  firstFetchFilter: not(vehicles.deleted),
  onDeparture: releaseSeats,
  onAccountDeletion: (trip, member) => eraseVehicleNames(trip, member.id),
  dataExport: {
    key: "vehicles",
    filter: and(
      not(vehicles.deleted),
      or(
        eq(vehicles.createdBy, memberships.id),
        eq(vehicles.driverId, memberships.id),
        sql`${memberships.id} = any(${vehicles.riderIds})`,
      ),
    ),
  },
});

import { randomUUID } from "node:crypto";
import type { TripScenario } from "../support/tripScenario";
import type { TripRoute } from "../trips/tripRoutes";
import { addPlanItem, addTask, addVehicle, CAR, DINNER, TASK } from "./planRecords";

// An id is unique only within its trip, so every scenario can create this one.
const NEW_ID = randomUUID();

async function createRecords({ owner, member, tripPath }: TripScenario) {
  const item = await addPlanItem(owner, tripPath);
  const task = await addTask(owner, tripPath, { assigneeId: owner.id });
  const vehicle = await addVehicle(owner, tripPath);
  await owner.put(`${item.path}/members/${member.id}`);
  await owner.put(`${vehicle.path}/riders/${member.id}`);
  return { planItemId: item.id, taskId: task.id, vehicleId: vehicle.id };
}

/** Any member may use the route. A PUT names the organizer, and a DELETE the member. */
function defineRoute(method: string, path: string, getBody?: TripRoute["getBody"]): TripRoute {
  return {
    route: `${method} /trips/:tripId/${path}`,
    member: 204,
    organizer: 204,
    createRecords,
    getBody,
    getParams: ({ params, organizer, member }) => ({
      itemId: params.planItemId,
      memberId: method === "PUT" ? organizer.id : member.id,
    }),
  };
}

export const ROUTES: TripRoute[] = [
  defineRoute("POST", "plan-items", () => ({ ...DINNER, id: NEW_ID, time: "18:30", note: "Mild" })),
  defineRoute("PATCH", "plan-items/:itemId", () => ({ title: "Chili", date: "2099-08-03" })),
  defineRoute("PUT", "plan-items/:itemId/members/:memberId"),
  defineRoute("DELETE", "plan-items/:itemId/members/:memberId"),
  defineRoute("DELETE", "plan-items/:itemId"),
  defineRoute("POST", "tasks", () => ({ ...TASK, id: NEW_ID, dueDate: "2099-07-30" })),
  defineRoute("PATCH", "tasks/:taskId", () => ({ title: "Buy ice", done: true })),
  defineRoute("DELETE", "tasks/:taskId"),
  defineRoute("POST", "vehicles", ({ organizer }) => ({
    ...CAR,
    id: NEW_ID,
    driverId: organizer.id,
  })),
  defineRoute("PATCH", "vehicles/:vehicleId", () => ({ seats: 4, plate: "1A 23456" })),
  defineRoute("PUT", "vehicles/:vehicleId/riders/:memberId"),
  defineRoute("DELETE", "vehicles/:vehicleId/riders/:memberId"),
  defineRoute("DELETE", "vehicles/:vehicleId"),
];

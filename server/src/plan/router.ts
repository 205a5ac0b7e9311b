import { newPlanItemSchema, planItemPatchSchema } from "@trailmuster/contract/planItems";
import { idSchema } from "@trailmuster/contract/primitives";
import { newTaskSchema, taskPatchSchema } from "@trailmuster/contract/tasks";
import { newVehicleSchema, vehiclePatchSchema } from "@trailmuster/contract/vehicles";
import { type Router, tripParamsSchema } from "../core/router";
import { createWriteRunner } from "../tripCore/reply";
import {
  addPlanItem,
  assignPlanItem,
  deletePlanItem,
  editPlanItem,
  unassignPlanItem,
} from "./itemService";
import { addTask, deleteTask, editTask } from "./taskService";
import { addRider, addVehicle, deleteVehicle, editVehicle, removeRider } from "./vehicleService";

const itemParamsSchema = tripParamsSchema.extend({ itemId: idSchema });
const itemMemberParamsSchema = itemParamsSchema.extend({ memberId: idSchema });
const taskParamsSchema = tripParamsSchema.extend({ taskId: idSchema });
const vehicleParamsSchema = tripParamsSchema.extend({ vehicleId: idSchema });
const riderParamsSchema = vehicleParamsSchema.extend({ memberId: idSchema });

export const planRouter: Router = async (app, { context }) => {
  const runWrite = createWriteRunner(context);

  app.post(
    "/trips/:tripId/plan-items",
    { schema: { params: tripParamsSchema, body: newPlanItemSchema } },
    ({ params, body }, reply) => runWrite(reply, params.tripId, write => addPlanItem(write, body)),
  );

  app.patch(
    "/trips/:tripId/plan-items/:itemId",
    { schema: { params: itemParamsSchema, body: planItemPatchSchema } },
    ({ params, body }, reply) =>
      runWrite(reply, params.tripId, write => editPlanItem(write, params.itemId, body)),
  );

  app.delete(
    "/trips/:tripId/plan-items/:itemId",
    { schema: { params: itemParamsSchema } },
    ({ params }, reply) =>
      runWrite(reply, params.tripId, write => deletePlanItem(write, params.itemId)),
  );

  app.put(
    "/trips/:tripId/plan-items/:itemId/members/:memberId",
    { schema: { params: itemMemberParamsSchema } },
    ({ params }, reply) =>
      runWrite(reply, params.tripId, write =>
        assignPlanItem(write, params.itemId, params.memberId),
      ),
  );

  app.delete(
    "/trips/:tripId/plan-items/:itemId/members/:memberId",
    { schema: { params: itemMemberParamsSchema } },
    ({ params }, reply) =>
      runWrite(reply, params.tripId, write =>
        unassignPlanItem(write, params.itemId, params.memberId),
      ),
  );

  app.post(
    "/trips/:tripId/tasks",
    { schema: { params: tripParamsSchema, body: newTaskSchema } },
    ({ params, body }, reply) => runWrite(reply, params.tripId, write => addTask(write, body)),
  );

  app.patch(
    "/trips/:tripId/tasks/:taskId",
    { schema: { params: taskParamsSchema, body: taskPatchSchema } },
    ({ params, body }, reply) =>
      runWrite(reply, params.tripId, write => editTask(write, params.taskId, body)),
  );

  app.delete(
    "/trips/:tripId/tasks/:taskId",
    { schema: { params: taskParamsSchema } },
    ({ params }, reply) =>
      runWrite(reply, params.tripId, write => deleteTask(write, params.taskId)),
  );

  app.post(
    "/trips/:tripId/vehicles",
    { schema: { params: tripParamsSchema, body: newVehicleSchema } },
    ({ params, body }, reply) => runWrite(reply, params.tripId, write => addVehicle(write, body)),
  );

  app.patch(
    "/trips/:tripId/vehicles/:vehicleId",
    { schema: { params: vehicleParamsSchema, body: vehiclePatchSchema } },
    ({ params, body }, reply) =>
      runWrite(reply, params.tripId, write => editVehicle(write, params.vehicleId, body)),
  );

  app.delete(
    "/trips/:tripId/vehicles/:vehicleId",
    { schema: { params: vehicleParamsSchema } },
    ({ params }, reply) =>
      runWrite(reply, params.tripId, write => deleteVehicle(write, params.vehicleId)),
  );

  app.put(
    "/trips/:tripId/vehicles/:vehicleId/riders/:memberId",
    { schema: { params: riderParamsSchema } },
    ({ params }, reply) =>
      runWrite(reply, params.tripId, write => addRider(write, params.vehicleId, params.memberId)),
  );

  app.delete(
    "/trips/:tripId/vehicles/:vehicleId/riders/:memberId",
    { schema: { params: riderParamsSchema } },
    ({ params }, reply) =>
      runWrite(reply, params.tripId, write =>
        removeRider(write, params.vehicleId, params.memberId),
      ),
  );
};

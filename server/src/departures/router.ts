import { organizerTransferSchema, removalOptionsSchema } from "@trailmuster/contract/members";
import { idSchema } from "@trailmuster/contract/primitives";
import { type Router, tripParamsSchema } from "../core/router";
import { memberParamsSchema } from "../members/router";
import { sendStamped } from "../tripCore/reply";
import { deleteTrip, removeGuest, removeMember, transferTrip } from "./service";

const personParamsSchema = tripParamsSchema.extend({ userId: idSchema });

export const departuresRouter: Router = async (app, { context }) => {
  app.delete(
    "/trips/:tripId",
    { schema: { params: tripParamsSchema } },
    async ({ caller, params }, reply) =>
      sendStamped(reply, 204, await deleteTrip(context, caller, params.tripId)),
  );

  app.delete(
    "/trips/:tripId/members/:userId",
    { schema: { params: personParamsSchema, querystring: removalOptionsSchema } },
    async ({ caller, params: { tripId, userId }, query }, reply) =>
      sendStamped(reply, 204, await removeMember(context, caller, tripId, userId, query)),
  );

  app.delete(
    "/trips/:tripId/guests/:memberId",
    { schema: { params: memberParamsSchema } },
    async ({ caller, params }, reply) =>
      sendStamped(reply, 204, await removeGuest(context, caller, params.tripId, params.memberId)),
  );

  app.put(
    "/trips/:tripId/organizer",
    { schema: { params: tripParamsSchema, body: organizerTransferSchema } },
    async ({ caller, params, body }, reply) =>
      sendStamped(reply, 204, await transferTrip(context, caller, params.tripId, body.userId)),
  );
};

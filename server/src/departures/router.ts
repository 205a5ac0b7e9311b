import { organizerTransferSchema } from "@trailmuster/contract/members";
import { idSchema } from "@trailmuster/contract/primitives";
import { type Router, tripParamsSchema } from "../core/router";
import { sendStamped } from "../tripCore/reply";
import { removeMember, transferTrip } from "./service";

const memberParamsSchema = tripParamsSchema.extend({ userId: idSchema });

export const departuresRouter: Router = async (app, { context }) => {
  app.delete(
    "/trips/:tripId/members/:userId",
    { schema: { params: memberParamsSchema } },
    async ({ caller, params }, reply) =>
      sendStamped(reply, 204, await removeMember(context, caller, params.tripId, params.userId)),
  );

  app.put(
    "/trips/:tripId/organizer",
    { schema: { params: tripParamsSchema, body: organizerTransferSchema } },
    async ({ caller, params, body }, reply) =>
      sendStamped(reply, 204, await transferTrip(context, caller, params.tripId, body.userId)),
  );
};

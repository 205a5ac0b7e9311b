import { organizerTransferSchema, removalOptionsSchema } from "@trailmuster/contract/members";
import { idSchema } from "@trailmuster/contract/primitives";
import { type Router, tripParamsSchema } from "../core/router";
import { memberParamsSchema } from "../members/router";
import { createWriteRunner } from "../tripCore/reply";
import { deleteTrip, removeGuest, removeMember, transferTrip } from "./service";

const personParamsSchema = tripParamsSchema.extend({ userId: idSchema });

export const departuresRouter: Router = async (app, { context }) => {
  const runWrite = createWriteRunner(context);

  app.delete(
    "/trips/:tripId",
    { schema: { params: tripParamsSchema } },
    ({ caller, params }, reply) =>
      runWrite(reply, params.tripId, write => deleteTrip(write, caller)),
  );

  app.delete(
    "/trips/:tripId/members/:userId",
    { schema: { params: personParamsSchema, querystring: removalOptionsSchema } },
    ({ params, query }, reply) =>
      runWrite(reply, params.tripId, write => removeMember(write, params.userId, query)),
  );

  app.delete(
    "/trips/:tripId/guests/:memberId",
    { schema: { params: memberParamsSchema } },
    ({ params }, reply) =>
      runWrite(reply, params.tripId, write => removeGuest(write, params.memberId)),
  );

  app.put(
    "/trips/:tripId/organizer",
    { schema: { params: tripParamsSchema, body: organizerTransferSchema } },
    ({ params, body }, reply) =>
      runWrite(reply, params.tripId, write => transferTrip(write, body.userId)),
  );
};

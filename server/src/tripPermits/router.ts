import { type Router, tripPermitParamsSchema } from "../core/router";
import { createWriteRunner, sendStamped } from "../tripCore/reply";
import { linkPermit, unlinkPermit } from "./service";

export const tripPermitsRouter: Router = async (app, { context }) => {
  const runWrite = createWriteRunner(context);

  app.put(
    "/trips/:tripId/permits/:permitId",
    { schema: { params: tripPermitParamsSchema } },
    async ({ caller, params }, reply) =>
      sendStamped(reply, 204, await linkPermit(context, caller, params.tripId, params.permitId)),
  );

  app.delete(
    "/trips/:tripId/permits/:permitId",
    { schema: { params: tripPermitParamsSchema } },
    ({ params }, reply) =>
      runWrite(reply, params.tripId, write => unlinkPermit(write, params.permitId)),
  );
};

import { checkOutSchema, safetyFieldsSchema } from "@trailmuster/contract/safety";
import { type Router, tripParamsSchema } from "../core/router";
import { createWriteRunner, sendStamped } from "../tripCore/reply";
import { getOwnLink, putOwnLink, revokeOwnLink } from "./links/service";
import { saveCheckOut, saveSafety, withdrawCheckOut } from "./service";

const tripOptions = { schema: { params: tripParamsSchema } };

export const safetyRouter: Router = async (app, { context }) => {
  const runWrite = createWriteRunner(context);

  app.put(
    "/trips/:tripId/safety",
    { schema: { params: tripParamsSchema, body: safetyFieldsSchema } },
    ({ params, body }, reply) => runWrite(reply, params.tripId, write => saveSafety(write, body)),
  );

  app.put(
    "/trips/:tripId/safety/check-out",
    { schema: { params: tripParamsSchema, body: checkOutSchema } },
    ({ params, body }, reply) => runWrite(reply, params.tripId, write => saveCheckOut(write, body)),
  );

  app.delete("/trips/:tripId/safety/check-out", tripOptions, ({ params }, reply) =>
    runWrite(reply, params.tripId, withdrawCheckOut),
  );

  app.get("/trips/:tripId/safety/link", tripOptions, ({ caller, params }) =>
    getOwnLink(context, caller, params.tripId),
  );

  app.put("/trips/:tripId/safety/link", tripOptions, async ({ caller, params }, reply) =>
    sendStamped(reply, 200, await putOwnLink(context, caller, params.tripId)),
  );

  app.delete("/trips/:tripId/safety/link", tripOptions, async ({ caller, params }, reply) =>
    sendStamped(reply, 204, await revokeOwnLink(context, caller, params.tripId)),
  );
};

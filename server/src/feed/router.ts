import { tripChangesQuerySchema } from "@trailmuster/contract/events";
import { type Router, tripParamsSchema } from "../core/router";
import { listChanges } from "./service";

export const changesRouter: Router = async (app, { context }) => {
  app.get(
    "/trips/:tripId/changes",
    { schema: { params: tripParamsSchema, querystring: tripChangesQuerySchema } },
    ({ caller, params, query }) => listChanges(context, caller, params.tripId, query.since),
  );
};

import { snapshotQuerySchema, tripChangesQuerySchema } from "@trailmuster/contract/events";
import { type Router, tripParamsSchema } from "../core/router";
import { listChanges } from "./service";
import { readSnapshotPage } from "./snapshot";

export const changesRouter: Router = async (app, { context }) => {
  app.get(
    "/trips/:tripId/changes",
    { schema: { params: tripParamsSchema, querystring: tripChangesQuerySchema } },
    ({ caller, params, query }) => listChanges(context, caller, params.tripId, query.since),
  );

  app.get(
    "/trips/:tripId/snapshot",
    { schema: { params: tripParamsSchema, querystring: snapshotQuerySchema } },
    ({ caller, params, query }) => readSnapshotPage(context, caller, params.tripId, query.cursor),
  );
};

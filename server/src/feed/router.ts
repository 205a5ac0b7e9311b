import { snapshotQuerySchema, tripChangesQuerySchema } from "@trailmuster/contract/events";
import { STRONG_COMPRESSION } from "../core/compression";
import { type Router, tripParamsSchema } from "../core/router";
import { listChanges } from "./service";
import { readSnapshotPage } from "./snapshot";

export const changesRouter: Router = async (app, { context }) => {
  app.get(
    "/trips/:tripId/changes",
    {
      config: { concurrency: 3 },
      schema: { params: tripParamsSchema, querystring: tripChangesQuerySchema },
    },
    ({ caller, params, query }) => listChanges(context, caller, params.tripId, query.since),
  );

  app.get(
    "/trips/:tripId/snapshot",
    {
      config: { concurrency: 3 },
      compress: STRONG_COMPRESSION,
      schema: { params: tripParamsSchema, querystring: snapshotQuerySchema },
    },
    ({ caller, params, query }) => readSnapshotPage(context, caller, params.tripId, query.cursor),
  );
};

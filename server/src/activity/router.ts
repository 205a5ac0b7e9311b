import { pageQuerySchema } from "@trailmuster/contract/primitives";
import { type Router, tripParamsSchema } from "../core/router";
import { listActivity } from "./service";

export const activityRouter: Router = async (app, { context }) => {
  app.get(
    "/trips/:tripId/activity",
    { schema: { params: tripParamsSchema, querystring: pageQuerySchema } },
    async ({ caller, params, query }) => ({
      items: await listActivity(context, caller, params.tripId, query.before),
    }),
  );
};

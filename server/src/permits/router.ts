import { permitSearchQuerySchema } from "@trailmuster/contract/permits";
import { permitParamsSchema, type Router } from "../core/router";
import { getLotterySchedule, getPermitDetail, searchPermits } from "./service";

export const permitsRouter: Router = async (app, { context }) => {
  app.get("/permits", { schema: { querystring: permitSearchQuerySchema } }, ({ query }) =>
    searchPermits(context, query),
  );

  app.get("/permits/:permitId", { schema: { params: permitParamsSchema } }, ({ params }) =>
    getPermitDetail(context, params.permitId),
  );

  app.get("/permits/:permitId/lottery", { schema: { params: permitParamsSchema } }, ({ params }) =>
    getLotterySchedule(context, params.permitId),
  );
};

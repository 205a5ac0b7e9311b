import { readMarkInputSchema } from "@trailmuster/contract/readMarks";
import { type Router, tripParamsSchema } from "../core/router";
import { sendStamped } from "../tripCore/reply";
import { saveReadMark } from "./service";

export const readMarksRouter: Router = async (app, { context }) => {
  app.put(
    "/trips/:tripId/seen",
    { schema: { params: tripParamsSchema, body: readMarkInputSchema } },
    async ({ caller, params, body }, reply) =>
      sendStamped(reply, 204, await saveReadMark(context, caller, params.tripId, body)),
  );
};

import { messageReportSchema } from "@trailmuster/contract/moderation";
import { idSchema } from "@trailmuster/contract/primitives";
import * as z from "zod";
import { type Router, tripParamsSchema } from "../core/router";
import { blockUser, reportMessage, unblockUser } from "./service";

const reportParamsSchema = tripParamsSchema.extend({ messageId: idSchema });
const blockParamsSchema = z.object({ userId: idSchema });

export const moderationRouter: Router = async (app, { context }) => {
  app.post(
    "/trips/:tripId/messages/:messageId/report",
    { schema: { params: reportParamsSchema, body: messageReportSchema } },
    async ({ caller, params, body }, reply) => {
      await reportMessage(context, caller, { ...params, ...body });
      return reply.code(204).send();
    },
  );

  app.put("/me/blocks/:userId", { schema: { params: blockParamsSchema } }, ({ caller, params }) =>
    blockUser(context, caller, params.userId),
  );

  app.delete(
    "/me/blocks/:userId",
    { schema: { params: blockParamsSchema } },
    ({ caller, params }) => unblockUser(context, caller, params.userId),
  );
};

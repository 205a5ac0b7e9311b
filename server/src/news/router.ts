import { notificationLevelInputSchema } from "@trailmuster/contract/notices";
import { type Router, tripParamsSchema } from "../core/router";
import { sendStamped } from "../tripCore/reply";
import { setNotificationLevel } from "./service";

export const newsRouter: Router = async (app, { context }) => {
  app.put(
    "/trips/:tripId/notifications",
    { schema: { params: tripParamsSchema, body: notificationLevelInputSchema } },
    async ({ caller, params: { tripId }, body: { level } }, reply) =>
      sendStamped(reply, 204, await setNotificationLevel(context, caller, tripId, level)),
  );
};

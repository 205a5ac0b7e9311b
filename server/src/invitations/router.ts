import { newInvitationsSchema } from "@trailmuster/contract/invitations";
import { type Router, tripParamsSchema } from "../core/router";
import { sendStamped } from "../tripCore/reply";
import { listEarlierCrews, listInvitations, sendInvitations } from "./service";

export const invitationsRouter: Router = async (app, { context }) => {
  app.get(
    "/trips/:tripId/earlier-crews",
    { schema: { params: tripParamsSchema } },
    async ({ caller, params }) => ({
      items: await listEarlierCrews(context, caller, params.tripId),
    }),
  );

  app.post(
    "/trips/:tripId/invitations",
    { schema: { params: tripParamsSchema, body: newInvitationsSchema } },
    async ({ caller, params, body }, reply) =>
      sendStamped(reply, 204, await sendInvitations(context, caller, params.tripId, body.userIds)),
  );

  app.get("/invitations", async ({ caller }) => ({
    items: await listInvitations(context, caller),
  }));
};

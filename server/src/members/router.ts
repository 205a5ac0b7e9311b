import { memberPatchSchema, newGuestSchema } from "@trailmuster/contract/members";
import { idSchema } from "@trailmuster/contract/primitives";
import { type Router, tripParamsSchema } from "../core/router";
import { sendStamped } from "../tripCore/reply";
import { addGuest, editMember } from "./service";

export const memberParamsSchema = tripParamsSchema.extend({ memberId: idSchema });

export const membersRouter: Router = async (app, { context }) => {
  app.post(
    "/trips/:tripId/guests",
    { schema: { params: tripParamsSchema, body: newGuestSchema } },
    async ({ caller, params, body }, reply) =>
      sendStamped(reply, 204, await addGuest(context, caller, params.tripId, body)),
  );

  app.patch(
    "/trips/:tripId/members/:memberId",
    { schema: { params: memberParamsSchema, body: memberPatchSchema } },
    async ({ caller, params: { tripId, memberId }, body }, reply) =>
      sendStamped(reply, 204, await editMember(context, caller, tripId, memberId, body)),
  );
};

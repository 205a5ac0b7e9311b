import {
  EMPTY_MEMBER_DETAILS,
  memberPatchSchema,
  newGuestSchema,
} from "@trailmuster/contract/members";
import { idSchema } from "@trailmuster/contract/primitives";
import { type Router, tripParamsSchema } from "../core/router";
import { sendStamped } from "../tripCore/reply";
import { findLatestDetails } from "./repository";
import { addGuest, editMember } from "./service";

export const memberParamsSchema = tripParamsSchema.extend({ memberId: idSchema });

export const membersRouter: Router = async (app, { context }) => {
  app.post(
    "/trips/:tripId/guests",
    { schema: { params: tripParamsSchema, body: newGuestSchema } },
    async ({ caller, params, body }, reply) =>
      sendStamped(reply, 204, await addGuest(context, caller, params.tripId, body)),
  );

  app.get(
    "/me/details",
    async ({ caller }) =>
      (await findLatestDetails(context.db, caller.userId)) ?? EMPTY_MEMBER_DETAILS,
  );

  app.patch(
    "/trips/:tripId/members/:memberId",
    { schema: { params: memberParamsSchema, body: memberPatchSchema } },
    async ({ caller, params: { tripId, memberId }, body }, reply) =>
      sendStamped(reply, 204, await editMember(context, caller, tripId, memberId, body)),
  );
};

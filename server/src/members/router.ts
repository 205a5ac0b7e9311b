import {
  EMPTY_MEMBER_DETAILS,
  memberPatchSchema,
  newGuestSchema,
} from "@trailmuster/contract/members";
import { idSchema } from "@trailmuster/contract/primitives";
import { type Router, tripParamsSchema } from "../core/router";
import { createWriteRunner } from "../tripCore/reply";
import { findLatestDetails } from "./repository";
import { admitGuest, saveMemberPatch } from "./service";

export const memberParamsSchema = tripParamsSchema.extend({ memberId: idSchema });

export const membersRouter: Router = async (app, { context }) => {
  const runWrite = createWriteRunner(context);

  app.post(
    "/trips/:tripId/guests",
    { schema: { params: tripParamsSchema, body: newGuestSchema } },
    ({ params, body }, reply) => runWrite(reply, params.tripId, write => admitGuest(write, body)),
  );

  app.get(
    "/me/details",
    async ({ caller }) =>
      (await findLatestDetails(context.db, caller.userId)) ?? EMPTY_MEMBER_DETAILS,
  );

  app.patch(
    "/trips/:tripId/members/:memberId",
    { schema: { params: memberParamsSchema, body: memberPatchSchema } },
    ({ params, body }, reply) =>
      runWrite(reply, params.tripId, write => saveMemberPatch(write, params.memberId, body)),
  );
};

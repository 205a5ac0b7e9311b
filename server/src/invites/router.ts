import {
  newInviteBatchSchema,
  newInviteSchema,
  normalizeInviteCode,
} from "@trailmuster/contract/invites";
import { idSchema } from "@trailmuster/contract/primitives";
import * as z from "zod";
import { getClientNetwork } from "../core/clientNetwork";
import { type Router, tripParamsSchema } from "../core/router";
import { createWriteRunner, sendStamped } from "../tripCore/reply";
import { answerInvite, checkInvite, openInvite } from "./redemption";
import { createInvites, listInvites, resendInvite, revokeInvite } from "./service";

const inviteParamsSchema = tripParamsSchema.extend({ inviteId: idSchema });
const codeParamsSchema = z.object({ code: z.string().overwrite(normalizeInviteCode) });

export const publicInvitesRouter: Router = async (app, { context }) => {
  app.get(
    "/invites/:code/status",
    { schema: { params: codeParamsSchema } },
    async (request, reply) => {
      await checkInvite(context, getClientNetwork(request), request.params.code);
      return reply.code(204).send();
    },
  );
};

export const invitesRouter: Router = async (app, { context }) => {
  const runWrite = createWriteRunner(context);

  app.get(
    "/trips/:tripId/invites",
    { schema: { params: tripParamsSchema } },
    async ({ caller, params }) => ({ items: await listInvites(context, caller, params.tripId) }),
  );

  app.post(
    "/trips/:tripId/invites",
    { schema: { params: tripParamsSchema, body: newInviteSchema } },
    async ({ caller, params, body }, reply) => {
      const { result, stamp } = await createInvites(context, caller, params.tripId, [body]);
      return sendStamped(reply, 201, { result: result[0], stamp });
    },
  );

  app.post(
    "/trips/:tripId/invites/batch",
    { schema: { params: tripParamsSchema, body: newInviteBatchSchema } },
    async ({ caller, params, body }, reply) => {
      const newInvites = body.labels.map(label => ({ label, guestId: null }));
      const { result, stamp } = await createInvites(context, caller, params.tripId, newInvites);
      return sendStamped(reply, 201, { result: { items: result }, stamp });
    },
  );

  app.post(
    "/trips/:tripId/invites/:inviteId/resend",
    { schema: { params: inviteParamsSchema } },
    async ({ caller, params }, reply) => {
      const { result, stamp } = await resendInvite(context, caller, params.tripId, params.inviteId);
      return sendStamped(reply, 201, { result: result[0], stamp });
    },
  );

  app.delete(
    "/trips/:tripId/invites/:inviteId",
    { schema: { params: inviteParamsSchema } },
    ({ params }, reply) =>
      runWrite(reply, params.tripId, write => revokeInvite(write, params.inviteId)),
  );

  app.get("/invites/:code", { schema: { params: codeParamsSchema } }, ({ caller, params }) =>
    openInvite(context, caller, params.code),
  );

  app.post(
    "/invites/:code/accept",
    { schema: { params: codeParamsSchema } },
    async ({ caller, params }, reply) =>
      sendStamped(reply, 200, await answerInvite(context, caller, params.code, "joined")),
  );

  app.post(
    "/invites/:code/decline",
    { schema: { params: codeParamsSchema } },
    async ({ caller, params }, reply) =>
      sendStamped(reply, 200, await answerInvite(context, caller, params.code, "declined")),
  );
};

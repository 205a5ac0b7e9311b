import { newMessageSchema, reactionSchema } from "@trailmuster/contract/messages";
import { idSchema, pageQuerySchema } from "@trailmuster/contract/primitives";
import { type Router, tripParamsSchema } from "../core/router";
import { sendStamped } from "../tripCore/reply";
import {
  deleteMessage,
  listMessages,
  pinMessage,
  sendMessage,
  setReaction,
  unpinMessage,
} from "./service";

const messageParamsSchema = tripParamsSchema.extend({ messageId: idSchema });
const reactionParamsSchema = messageParamsSchema.extend({ reaction: reactionSchema });

export const chatRouter: Router = async (app, { context }) => {
  app.get(
    "/trips/:tripId/messages",
    { schema: { params: tripParamsSchema, querystring: pageQuerySchema } },
    async ({ caller, params, query }) => ({
      items: await listMessages(context, caller, params.tripId, query.before),
    }),
  );

  app.post(
    "/trips/:tripId/messages",
    { schema: { params: tripParamsSchema, body: newMessageSchema } },
    async ({ caller, params, body }, reply) =>
      sendStamped(reply, 201, await sendMessage(context, caller, params.tripId, body)),
  );

  app.delete(
    "/trips/:tripId/messages/:messageId",
    { schema: { params: messageParamsSchema } },
    async ({ caller, params }, reply) =>
      sendStamped(
        reply,
        204,
        await deleteMessage(context, caller, params.tripId, params.messageId),
      ),
  );

  app.put(
    "/trips/:tripId/messages/:messageId/reactions/:reaction",
    { schema: { params: reactionParamsSchema } },
    async ({ caller, params }, reply) =>
      sendStamped(reply, 204, await setReaction(context, caller, params, true)),
  );

  app.delete(
    "/trips/:tripId/messages/:messageId/reactions/:reaction",
    { schema: { params: reactionParamsSchema } },
    async ({ caller, params }, reply) =>
      sendStamped(reply, 204, await setReaction(context, caller, params, false)),
  );

  app.put(
    "/trips/:tripId/messages/:messageId/pin",
    { schema: { params: messageParamsSchema } },
    async ({ caller, params }, reply) =>
      sendStamped(reply, 204, await pinMessage(context, caller, params.tripId, params.messageId)),
  );

  app.delete(
    "/trips/:tripId/messages/:messageId/pin",
    { schema: { params: messageParamsSchema } },
    async ({ caller, params }, reply) =>
      sendStamped(reply, 204, await unpinMessage(context, caller, params.tripId, params.messageId)),
  );
};

import { linkAnswerSchema } from "@trailmuster/contract/groupLinks";
import * as z from "zod";
import { getClientNetwork } from "../core/clientNetwork";
import { toApiError } from "../core/errors";
import { type Router, tripParamsSchema } from "../core/router";
import { createWriteRunner, sendStamped } from "../tripCore/reply";
import { sendDocument } from "../web/page";
import { buildDeclinedPage, buildLinkPage, buildUnavailablePage } from "./page";
import { joinByLink, previewJoining, previewLink } from "./redemption";
import { getGroupLink, putGroupLink, revokeGroupLink } from "./service";

const tokenParamsSchema = z.object({ token: z.string() });
const tokenOptions = { schema: { params: tokenParamsSchema } };
const tripOptions = { schema: { params: tripParamsSchema } };

export const publicGroupLinksRouter: Router = async (app, { context }) => {
  app.get("/links/:token", tokenOptions, async request => {
    const { preview } = await previewLink(context, getClientNetwork(request), request.params.token);
    return preview;
  });

  app.get(
    "/g/:token",
    {
      schema: { params: tokenParamsSchema, querystring: z.object({ rsvp: z.string().optional() }) },
      errorHandler(error, request, reply) {
        const { status, message } = toApiError(error, request.log);
        sendDocument(reply.code(status), buildUnavailablePage(message));
      },
    },
    async (request, reply) => {
      const link = await previewLink(context, getClientNetwork(request), request.params.token);
      const page =
        request.query.rsvp === "no" ? buildDeclinedPage(link) : buildLinkPage(context, link);
      return sendDocument(reply, page);
    },
  );
};

export const groupLinksRouter: Router = async (app, { context }) => {
  const runWrite = createWriteRunner(context);

  app.get("/trips/:tripId/link", tripOptions, ({ caller, params }) =>
    getGroupLink(context, caller, params.tripId),
  );

  app.put("/trips/:tripId/link", tripOptions, async ({ caller, params }, reply) =>
    sendStamped(reply, 200, await putGroupLink(context, caller, params.tripId)),
  );

  app.delete("/trips/:tripId/link", tripOptions, ({ params }, reply) =>
    runWrite(reply, params.tripId, revokeGroupLink),
  );

  app.get("/links/:token/join", tokenOptions, ({ caller, params }) =>
    previewJoining(context, caller, params.token),
  );

  app.post(
    "/links/:token/join",
    { schema: { params: tokenParamsSchema, body: linkAnswerSchema } },
    async ({ caller, params, body }, reply) =>
      sendStamped(reply, 200, await joinByLink(context, caller, params.token, body.rsvp)),
  );
};

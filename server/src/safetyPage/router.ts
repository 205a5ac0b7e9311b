import * as z from "zod";
import { toApiError } from "../core/errors";
import type { Router } from "../core/router";
import { SAFETY_PAGE_PATH } from "../safety/links/service";
import { sendDocument, sendPage } from "../web/page";
import { buildSafetyPage } from "./page";
import { loadPageContent } from "./service";

const PRIVACY_HEADERS = { "x-robots-tag": "noindex, nofollow", "referrer-policy": "no-referrer" };

export const safetyPageRouter: Router = async (app, { context }) => {
  app.get(
    `${SAFETY_PAGE_PATH}/:token`,
    {
      schema: { params: z.object({ token: z.string() }) },
      errorHandler(error, request, reply) {
        const { status, message } = toApiError(error, request.log);
        sendPage(reply.code(status), { title: "Trip sheet unavailable", blocks: [message] });
      },
    },
    async ({ params: { token } }, reply) => {
      reply.headers(PRIVACY_HEADERS);
      // It needs no sign-in, so the queue keeps one link to one database connection.
      const content = await context.workQueues.run(`${SAFETY_PAGE_PATH}/${token}`, () =>
        loadPageContent(context, token),
      );
      return sendDocument(reply, buildSafetyPage(content));
    },
  );
};

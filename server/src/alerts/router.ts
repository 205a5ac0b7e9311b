import { pushRegistrationSchema } from "@trailmuster/contract/alerts";
import * as z from "zod";
import type { Router } from "../core/router";
import { sendPage } from "../web/page";
import { findAlerts } from "./repository";
import { registerPushInstallation, unsubscribeRecipient } from "./service";
import { CONFIRMATION_PAGE, INVALID_LINK_PAGE, UNSUBSCRIBED_PAGE } from "./unsubscribePages";

const unsubscribeParamsSchema = z.object({ alertId: z.string() });

export const publicAlertsRouter: Router = async (app, { context }) => {
  // Mail clients post a URL-encoded or multipart form (RFC 8058), whose content is irrelevant.
  app.addContentTypeParser("*", { parseAs: "buffer" }, async () => undefined);

  // Mail scanners follow every link, so a GET only asks for confirmation.
  app.get("/unsubscribe/:alertId", (_request, reply) => sendPage(reply, CONFIRMATION_PAGE));

  app.post(
    "/unsubscribe/:alertId",
    { schema: { params: unsubscribeParamsSchema } },
    async ({ params }, reply) =>
      (await unsubscribeRecipient(context, params.alertId))
        ? sendPage(reply, UNSUBSCRIBED_PAGE)
        : sendPage(reply.code(404), INVALID_LINK_PAGE),
  );
};

export const alertsRouter: Router = async (app, { context }) => {
  app.get("/alerts", async ({ caller }) => ({
    items: await findAlerts(context.db, caller.userId),
  }));

  app.put(
    "/me/push",
    { schema: { body: pushRegistrationSchema } },
    async ({ caller, body }, reply) => {
      await registerPushInstallation(context, caller, body.token);
      return reply.code(204).send();
    },
  );
};

import { pushRegistrationSchema } from "@trailmuster/contract/alerts";
import { inboxSeenSchema } from "@trailmuster/contract/inbox";
import * as z from "zod";
import type { Router } from "../core/router";
import { disableTripMail } from "../news/inboxRepository";
import { sendPage } from "../web/page";
import { disableEmailAlerts } from "./repository";
import { getInbox, markInboxSeen, registerPushInstallation, unsubscribeRecipient } from "./service";
import { ALERT_MAIL_PAGES, INVALID_LINK_PAGE, TRIP_MAIL_PAGES } from "./unsubscribePages";

// The token of an alert's mail is the alert's id.
const UNSUBSCRIBE_ROUTES = [
  { url: "/unsubscribe/:token", pages: ALERT_MAIL_PAGES, disableMail: disableEmailAlerts },
  { url: "/unsubscribe/trips/:token", pages: TRIP_MAIL_PAGES, disableMail: disableTripMail },
];

const unsubscribeParamsSchema = z.object({ token: z.string() });

export const publicAlertsRouter: Router = async (app, { context }) => {
  // Mail clients post a URL-encoded or multipart form (RFC 8058), whose content is irrelevant.
  app.addContentTypeParser("*", { parseAs: "buffer" }, async () => undefined);

  for (const { url, pages, disableMail } of UNSUBSCRIBE_ROUTES) {
    // Mail scanners follow every link, so a GET only asks for confirmation.
    app.get(url, (_request, reply) => sendPage(reply, pages.confirmation));

    app.post(url, { schema: { params: unsubscribeParamsSchema } }, async ({ params }, reply) =>
      (await unsubscribeRecipient(context, disableMail, params.token))
        ? sendPage(reply, pages.unsubscribed)
        : sendPage(reply.code(404), INVALID_LINK_PAGE),
    );
  }
};

export const alertsRouter: Router = async (app, { context }) => {
  app.get("/alerts", ({ caller }) => getInbox(context, caller));

  app.put(
    "/alerts/seen",
    { schema: { body: inboxSeenSchema } },
    async ({ caller, body }, reply) => {
      await markInboxSeen(context, caller, body.seenAt);
      return reply.code(204).send();
    },
  );

  app.put(
    "/me/push",
    { schema: { body: pushRegistrationSchema } },
    async ({ caller, body }, reply) => {
      await registerPushInstallation(context, caller, body.token);
      return reply.code(204).send();
    },
  );
};

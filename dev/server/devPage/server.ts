import { readFile } from "node:fs/promises";
import { DAY_MS } from "@trailmuster/contract/durations";
import { runAlertJob } from "@trailmuster/server/alerts/job";
import type { AppContext } from "@trailmuster/server/core/context";
import type { Settings } from "@trailmuster/server/core/settings";
import type { Mail } from "@trailmuster/server/gateways/mailer";
import { refetchLotteryFeedWithRetries } from "@trailmuster/server/permits/refreshJob";
import { profiles } from "@trailmuster/server/profiles/models";
import { eq } from "drizzle-orm";
import { fastify } from "fastify";
import type { Mailbox } from "../mailbox";
import { expireSavedPermits } from "../permitProvider/expireSavedPermits";
import type { PermitProvider } from "../permitProvider/server";
import type { LocalPushGateway } from "../pushGateway";
import { type PageQuery, renderPage } from "./page";
import { sendNextReminders, sendWaitingNews } from "./waitingNews";

interface DevPageOptions {
  port: number;
  context: AppContext;
  mailbox: Mailbox;
  /** Absent when the server uses the real Recreation.gov. */
  provider?: PermitProvider;
  pushGateway: LocalPushGateway;
}

type FormRoute = { Body: URLSearchParams };

const WINDOW_DURATION_MS = 14 * DAY_MS;
const RESULTS_DELAY_MS = 7 * DAY_MS;

/** In development PUBLIC_URL is Expo's server, which does not serve the API's pages. */
function pointUnsubscribeLinkAtApi(mail: Mail, { PUBLIC_URL, PORT }: Settings): Mail {
  const apiUrl = `http://localhost:${PORT}`;
  return {
    ...mail,
    html: mail.html?.replace(`${PUBLIC_URL}/unsubscribe`, `${apiUrl}/unsubscribe`),
  };
}

export async function startDevPage({
  port,
  context,
  mailbox,
  provider,
  pushGateway,
}: DevPageOptions): Promise<{ url: string; close(): Promise<void> }> {
  const app = fastify({ forceCloseConnections: true });
  const { pushes } = pushGateway;
  let isProviderDown = false;

  app.addContentTypeParser(
    "application/x-www-form-urlencoded",
    { parseAs: "string" },
    async (_request: unknown, body: string) => new URLSearchParams(body),
  );

  app.get<{ Querystring: PageQuery }>("/", ({ query }, reply) => {
    const mails = mailbox.mails.map(mail => pointUnsubscribeLinkAtApi(mail, context.settings));
    const providerState = provider && { isDown: isProviderDown };
    reply.type("text/html; charset=utf-8");
    return renderPage({ mails, pushes, providerState, query });
  });

  app.get("/styles.css", (_request, reply) => {
    reply.type("text/css");
    return readFile(new URL("./styles.css", import.meta.url));
  });

  app.get("/message-count", () => mailbox.mails.length + pushes.length);

  app.post("/run-job", async (_request, reply) => {
    await runAlertJob(context);
    return reply.redirect("/?done=job", 303);
  });

  app.post<FormRoute>("/send-news", async ({ body }, reply) => {
    await (body.has("includesReminders") ? sendNextReminders(context) : sendWaitingNews(context));
    return reply.redirect("/?done=news", 303);
  });

  app.post<FormRoute>("/outage", async ({ body }, reply) => {
    isProviderDown = body.get("isDown") === "true";
    provider?.setOutage(isProviderDown);
    // A fresh copy is served without asking the provider, which would hide the outage.
    if (isProviderDown) await expireSavedPermits(context);
    return reply.redirect("/", 303);
  });

  app.post<FormRoute>("/open-window", async ({ body }, reply) => {
    const facilityId = body.get("facilityId") ?? "";
    const opensAt = context.clock.now();
    const closesAt = opensAt + WINDOW_DURATION_MS;
    provider?.setWindows(facilityId, [
      { opensAt, closesAt, resultsAt: closesAt + RESULTS_DELAY_MS },
    ]);
    if (!isProviderDown) await refetchLotteryFeedWithRetries(context);
    return reply.redirect(`/?${new URLSearchParams({ done: "window", facilityId })}`, 303);
  });

  app.post<{ Params: { token: string } }>("/pushes/:token/collect", async ({ params }, reply) => {
    const users = await context.db
      .select({ id: profiles.id })
      .from(profiles)
      .where(eq(profiles.pushInstallationId, params.token));
    reply.header("access-control-allow-origin", "*");
    return users.flatMap(user => pushGateway.collect(user.id));
  });

  // On the API's interface, so that a phone that reaches the API can collect its pushes.
  const url = await app.listen({ host: context.settings.HOST, port });
  return { url, close: () => app.close() };
}

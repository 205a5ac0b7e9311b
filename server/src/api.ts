import { API_MARKER_HEADER } from "@trailmuster/contract/http";
import { accountRouter, publicAccountRouter } from "./account/router";
import { activityRouter } from "./activity/router";
import { alertsRouter, publicAlertsRouter } from "./alerts/router";
import { authenticateRequest } from "./auth/authenticate";
import { authRouter, publicAuthRouter } from "./auth/router";
import { batchRouter } from "./batch/router";
import { calendarRouter } from "./calendar/router";
import { chatRouter } from "./chat/router";
import { limitRequestsInFlight } from "./core/admission";
import { assertSupportedVersion } from "./core/appVersion";
import { compressReplies } from "./core/compression";
import type { Router } from "./core/router";
import { costsRouter } from "./costs/router";
import { datePollsRouter } from "./datePolls/router";
import { departuresRouter } from "./departures/router";
import { diagnosticsRouter } from "./diagnostics/router";
import { changesRouter } from "./feed/router";
import { filesRouter } from "./files/router";
import { gearRouter } from "./gear/router";
import { gearListsRouter } from "./gearLists/router";
import { groupLinksRouter, publicGroupLinksRouter } from "./groupLinks/router";
import { storeFinalRefusals } from "./idempotency/refusals";
import { invitationsRouter } from "./invitations/router";
import { invitesRouter, publicInvitesRouter } from "./invites/router";
import { membersRouter } from "./members/router";
import { moderationRouter } from "./moderation/router";
import { newsRouter } from "./news/router";
import { permitsRouter } from "./permits/router";
import { planRouter } from "./plan/router";
import { readMarksRouter } from "./readMarks/router";
import { safetyRouter } from "./safety/router";
import { safetyPageRouter } from "./safetyPage/router";
import { socketRouter } from "./sockets/router";
import { lotteryEntriesRouter } from "./tripPermits/entries/router";
import { tripPermitsRouter } from "./tripPermits/router";
import { tripsRouter } from "./trips/router";
import { watchRouter } from "./watch/router";

const API_HEADERS = {
  [API_MARKER_HEADER]: "1",
  "cache-control": "no-store",
  "content-security-policy": "default-src 'none'; frame-ancestors 'none'",
  "x-content-type-options": "nosniff",
};

// socketRouter authenticates after the upgrade, so that a refusal can carry a close code.
const PUBLIC_ROUTERS = [
  publicAuthRouter,
  publicAccountRouter,
  publicInvitesRouter,
  publicGroupLinksRouter,
  safetyPageRouter,
  publicAlertsRouter,
  diagnosticsRouter,
  socketRouter,
];

const SIGNED_IN_ROUTERS = [
  authRouter,
  accountRouter,
  moderationRouter,
  tripsRouter,
  changesRouter,
  batchRouter,
  membersRouter,
  departuresRouter,
  invitesRouter,
  invitationsRouter,
  groupLinksRouter,
  gearRouter,
  gearListsRouter,
  costsRouter,
  planRouter,
  chatRouter,
  activityRouter,
  readMarksRouter,
  newsRouter,
  tripPermitsRouter,
  lotteryEntriesRouter,
  datePollsRouter,
  filesRouter,
  safetyRouter,
  calendarRouter,
  permitsRouter,
  watchRouter,
  alertsRouter,
];

const signedInRouter: Router = async (app, { context }) => {
  app.decorateRequest("caller");
  app.addHook("onRequest", request => authenticateRequest(context, request));
  storeFinalRefusals(app, context);
  limitRequestsInFlight(app, context);
  for (const router of SIGNED_IN_ROUTERS) app.register(router, { context });
};

export const apiRouter: Router = async (app, { context }) => {
  app.addHook("onRequest", (request, reply, done) => {
    reply.headers(API_HEADERS);
    assertSupportedVersion(context.settings, request);
    done();
  });
  await compressReplies(app);
  for (const router of PUBLIC_ROUTERS) app.register(router, { context });
  app.register(signedInRouter, { context });
};

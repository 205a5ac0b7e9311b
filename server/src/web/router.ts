import helmet from "@fastify/helmet";
import { compressReplies } from "../core/compression";
import type { Router } from "../core/router";
import { getSupportEmail } from "../core/settings";
import { appLinksRouter } from "./appLinks";
import { sendPage } from "./page";
import { buildAccountDeletionPage, buildPrivacyPage } from "./privacyPages";
import { buildHelmetOptions } from "./securityHeaders";
import { buildTermsPage } from "./termsPage";
import { webAppRouter } from "./webApp";

// helmet is registered in this scope only, so that API requests do not run it.
export const webRouter: Router = async (app, { context }) => {
  await app.register(helmet, buildHelmetOptions(context.settings));
  await compressReplies(app);

  const supportEmail = getSupportEmail(context.settings);
  app.get("/privacy", (_request, reply) => sendPage(reply, buildPrivacyPage(supportEmail)));
  app.get("/terms", (_request, reply) => sendPage(reply, buildTermsPage(supportEmail)));
  app.get("/delete-account", (_request, reply) =>
    sendPage(reply, buildAccountDeletionPage(supportEmail)),
  );
  app.register(appLinksRouter, { context });
  app.register(webAppRouter, { context });
};

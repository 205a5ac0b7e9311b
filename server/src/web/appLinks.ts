import { APP_LINK_PATH_PREFIXES } from "@trailmuster/contract/http";
import type { Router } from "../core/router";

/** Serves the files through which iOS and Android let the installed app open the web app's links. */
export const appLinksRouter: Router = async (app, { context }) => {
  const { APP_ID, APPLE_TEAM_ID, ANDROID_CERT_FINGERPRINTS } = context.settings;

  if (APPLE_TEAM_ID) {
    const appIDs = [`${APPLE_TEAM_ID}.${APP_ID}`];
    // Android takes the same paths from the intent filter in client/app.config.ts.
    const components = APP_LINK_PATH_PREFIXES.map(prefix => ({ "/": `${prefix}/*` }));
    app.get("/.well-known/apple-app-site-association", async () => ({
      applinks: { details: [{ appIDs, components }] },
    }));
  }

  if (ANDROID_CERT_FINGERPRINTS) {
    app.get("/.well-known/assetlinks.json", async () => [
      {
        relation: ["delegate_permission/common.handle_all_urls"],
        target: {
          namespace: "android_app",
          package_name: APP_ID,
          sha256_cert_fingerprints: ANDROID_CERT_FINGERPRINTS,
        },
      },
    ]);
  }
};

import type { Router } from "../core/router";

/** Serves the files through which iOS and Android let the installed app open invite links. */
export const appLinksRouter: Router = async (app, { context }) => {
  const { APP_ID, APPLE_TEAM_ID, ANDROID_CERT_FINGERPRINTS } = context.settings;

  if (APPLE_TEAM_ID) {
    const appIDs = [`${APPLE_TEAM_ID}.${APP_ID}`];
    app.get("/.well-known/apple-app-site-association", async () => ({
      applinks: { details: [{ appIDs, components: [{ "/": "/join/*" }] }] },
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

const { withAndroidManifest, withEntitlementsPlist } = require("expo/config-plugins");

/** The web app needs no EXPO_PUBLIC_API_URL, so app.config.ts itself cannot require it. */
function assertApiUrlIsSet() {
  if (process.env.EXPO_PUBLIC_API_URL) return;
  throw new Error("iOS and Android builds require EXPO_PUBLIC_API_URL, the server's https:// URL.");
}

/** Fails `expo prebuild`, which would otherwise generate projects without app links. */
function withRequiredApiUrl(config) {
  function checkSettings(modConfig) {
    assertApiUrlIsSet();
    return modConfig;
  }
  return withEntitlementsPlist(withAndroidManifest(config, checkSettings), checkSettings);
}

module.exports = { default: withRequiredApiUrl, assertApiUrlIsSet };

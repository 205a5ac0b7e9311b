import type { FastifyHelmetOptions } from "@fastify/helmet";
import type { Settings } from "../core/settings";

const MAP_SCRIPT_SOURCES = [
  "https://maps.googleapis.com",
  "https://maps.gstatic.com",
  "'wasm-unsafe-eval'",
];
const MAP_DATA_SOURCES = [
  "https://*.googleapis.com",
  "https://*.gstatic.com",
  "https://*.google.com",
];

export function buildHelmetOptions(settings: Settings): FastifyHelmetOptions {
  const providerOrigin = new URL(settings.RECREATION_GOV_URL).origin;
  return {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'", ...MAP_SCRIPT_SOURCES],
        // react-native-web and the map insert style elements at run time.
        styleSrc: ["'self'", "'unsafe-inline'", "https://fonts.googleapis.com"],
        fontSrc: ["'self'", "https://fonts.gstatic.com"],
        // Permit photos are hosted by the provider's CDN and by the agencies themselves.
        imgSrc: ["'self'", "data:", "blob:", "https:", providerOrigin],
        connectSrc: ["'self'", "data:", "blob:", ...MAP_DATA_SOURCES],
        workerSrc: ["'self'", "blob:"],
        frameSrc: ["https://*.google.com"],
        frameAncestors: ["'none'"],
        // A saved PDF's tab inherits this policy, and Safari draws it with a plug-in.
        objectSrc: ["blob:"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
      },
    },
    // Google checks a browser key against the referrer's origin. Paths hold invite codes.
    referrerPolicy: { policy: "strict-origin" },
    // The app needs the handle of the booking site's window to detect a blocked popup.
    crossOriginOpenerPolicy: { policy: "same-origin-allow-popups" },
    strictTransportSecurity: { includeSubDomains: false },
    xFrameOptions: { action: "deny" },
  };
}

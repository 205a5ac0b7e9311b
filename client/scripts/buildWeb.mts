import { execFileSync } from "node:child_process";
import { WEB_APP_PATH_PREFIXES } from "@trailmuster/contract/http";
import { generateSW } from "workbox-build";

const OUTPUT_DIRECTORY = "dist";

execFileSync("expo", ["export", "--platform", "web", "--output-dir", OUTPUT_DIRECTORY], {
  stdio: "inherit",
  env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
});

// Every chunk and font is precached, so that a screen that was never opened works offline too.
const { warnings } = await generateSW({
  swDest: `${OUTPUT_DIRECTORY}/sw.js`,
  globDirectory: OUTPUT_DIRECTORY,
  globPatterns: ["**/*"],
  // This replaces the default, which would skip the fonts: their paths contain "node_modules".
  globIgnores: ["metadata.json", "**/*.map"],
  maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
  dontCacheBustURLsMatching: /[0-9a-f]{32}/,
  // The API and the server's own pages share the origin, and must reach the network.
  navigateFallback: "/index.html",
  navigateFallbackAllowlist: [
    /^\/(\?|$)/,
    new RegExp(`^(${WEB_APP_PATH_PREFIXES.join("|")})([/?]|$)`),
  ],
  skipWaiting: true,
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
});
if (warnings.length > 0) throw new Error(`The precache is incomplete: ${warnings.join(" ")}`);

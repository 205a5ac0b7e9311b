import { execFileSync } from "node:child_process";
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { brotliCompressSync } from "node:zlib";
import { WEB_APP_PATH_PREFIXES } from "@trailmuster/contract/http";
import { generateSW } from "workbox-build";

const OUTPUT_DIRECTORY = "dist";
const BUNDLE_DIRECTORY = join(OUTPUT_DIRECTORY, "_expo/static/js/web");
// Cyrillic, Greek and Vietnamese download on demand. Until then the system's font draws them.
const UNCOMMON_FONT_SUBSETS = "**/*.subset.[0-4].*";

execFileSync("expo", ["export", "--platform", "web", "--output-dir", OUTPUT_DIRECTORY], {
  stdio: "inherit",
  env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
});

// Every chunk is precached, so that a screen that was never opened works offline too.
const { warnings } = await generateSW({
  swDest: `${OUTPUT_DIRECTORY}/sw.js`,
  globDirectory: OUTPUT_DIRECTORY,
  globPatterns: ["**/*"],
  // This replaces the default, which would skip the fonts: their paths contain "node_modules".
  globIgnores: ["metadata.json", "**/*.map", UNCOMMON_FONT_SUBSETS],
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

// Brotli's best quality is too slow to run per request. This comes last, to stay out of the precache.
for (const fileName of readdirSync(BUNDLE_DIRECTORY)) {
  const path = join(BUNDLE_DIRECTORY, fileName);
  writeFileSync(`${path}.br`, brotliCompressSync(readFileSync(path)));
}

import { execFile } from "node:child_process";
import { mkdir } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";

export const ROOT_DIRECTORY = join(import.meta.dirname, "../../..");
export const CLIENT_DIRECTORY = join(ROOT_DIRECTORY, "client");

export const RELEASE_SETTINGS = {
  APP_ID: "org.example.trips",
  APP_BUILD_NUMBER: "42",
  EXPO_PUBLIC_API_URL: "https://trips.example.com",
  EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY: "ios-maps-key",
  EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY: "android-maps-key",
};

export const WEB_SETTINGS = { EXPO_PUBLIC_GOOGLE_MAPS_WEB_KEY: "web-maps-key" };

// Metro caches inlined settings under TMPDIR, and the example ones must not reach a real build.
const CACHE_DIRECTORY = join(tmpdir(), "trailmuster-phone-checks");

/** Runs a command of the `expo` package with `settings` in place of the developer's own. */
export async function runExpoCommand(
  [command, ...parameters]: ["expo" | "expo-modules-autolinking", ...string[]],
  projectDirectory: string,
  settings: NodeJS.ProcessEnv,
): Promise<string> {
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  const commandPath = join(ROOT_DIRECTORY, "node_modules/.bin", command);
  const { stdout } = await promisify(execFile)(commandPath, parameters, {
    cwd: projectDirectory,
    env: {
      PATH: process.env.PATH,
      HOME: process.env.HOME,
      TMPDIR: CACHE_DIRECTORY,
      EXPO_NO_DOTENV: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_OFFLINE: "1",
      ...settings,
    },
  });
  return stdout;
}

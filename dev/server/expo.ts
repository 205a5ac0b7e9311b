import { type ChildProcess, spawn } from "node:child_process";
import { setTimeout as sleep } from "node:timers/promises";
import { fileURLToPath } from "node:url";
import { DEV_PORTS } from "../ports";

const POLL_INTERVAL_MS = 250;

function isExpoListening(): Promise<boolean> {
  return fetch(`http://127.0.0.1:${DEV_PORTS.expo}/status`).then(
    response => response.ok,
    () => false,
  );
}

export function buildExpoEnvironment(
  environment: NodeJS.ProcessEnv,
  apiPort: number,
  advertisedHost: string,
): NodeJS.ProcessEnv {
  const { DISPLAY, WAYLAND_DISPLAY } = environment;
  const hasDisplay = process.platform !== "linux" || Boolean(DISPLAY ?? WAYLAND_DISPLAY);
  return {
    // A default only: Expo Go on an iPhone needs a signed-in CLI, which offline mode prevents.
    EXPO_OFFLINE: "1",
    ...environment,
    EXPO_NO_TELEMETRY: "1",
    EXPO_NO_TYPESCRIPT_SETUP: "1",
    // One bundle, so that no screen waits for the bundler after the first has appeared.
    EXPO_NO_METRO_LAZY: "1",
    EXPO_UNSTABLE_HEADLESS: hasDisplay ? "0" : "1",
    EXPO_PUBLIC_DEV_API_PORT: String(apiPort),
    EXPO_PUBLIC_DEV_HOST: advertisedHost,
    REACT_NATIVE_PACKAGER_HOSTNAME: advertisedHost,
  };
}

/** Resolves once the bundler listens. */
export async function startExpo(apiPort: number, advertisedHost: string): Promise<ChildProcess> {
  const cliPath = fileURLToPath(import.meta.resolve("expo/bin/cli"));
  const expo = spawn(process.execPath, [cliPath, "start", "--port", String(DEV_PORTS.expo)], {
    cwd: new URL("..", import.meta.url),
    stdio: "inherit",
    env: buildExpoEnvironment(process.env, apiPort, advertisedHost),
  });
  process.on("exit", () => expo.kill());
  while (!(await isExpoListening())) {
    if (expo.exitCode !== null) throw new Error(`Expo exited with code ${expo.exitCode}.`);
    await sleep(POLL_INTERVAL_MS);
  }
  return expo;
}

import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

// These need the built server, mock a module, or take more than a few seconds.
const SLOW_TESTS = [
  "dev/test/**/*.test.ts",
  "server/test/production/main.test.ts",
  "server/test/alerts/runner.test.ts",
  "server/test/mail/*.test.ts",
  "test/failures/*.test.ts",
  "test/simulation/simulation.test.ts",
];

export default defineConfig({
  resolve: { alias: { "@": fileURLToPath(new URL("./client/src", import.meta.url)) } },
  test: {
    // Each worker holds connection pools, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    unstubEnvs: true,
    projects: [
      {
        extends: true,
        test: {
          name: "quick",
          // client/test/phone needs React Native's presets, so jest runs it.
          include: [
            "{contract,server}/test/**/*.test.ts",
            "client/test/unit/**/*.test.ts",
            "test/**/*.test.ts",
          ],
          exclude: SLOW_TESTS,
          // Importing the server takes longer than most files' tests, so a worker does it once.
          isolate: false,
        },
      },
      { extends: true, test: { name: "slow", include: SLOW_TESTS } },
    ],
  },
});

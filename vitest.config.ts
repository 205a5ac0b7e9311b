import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

// client/test/phone needs React Native's presets, so jest runs it.
const ALL_TESTS = [
  "{contract,server}/test/**/*.test.ts",
  "client/test/unit/**/*.test.ts",
  "test/**/*.test.ts",
];

// These start processes, need the built server or mock a module.
const ISOLATED_TESTS = [
  "dev/test/**/*.test.ts",
  "server/test/{production/main,alerts/runner,permits/checkCommand}.test.ts",
  "server/test/mail/*.test.ts",
  "test/failures/*.test.ts",
];

// These try every route, many random inputs, a limit or a timeout, or a new database for each test.
const EXHAUSTIVE_TESTS = [
  "server/test/trips/{roles,repeats,badInput}.test.ts",
  "server/test/{alerts,news,permits,sockets}/*.test.ts",
  "server/test/{auth/limits,core/isolation,feed/changes,gearLists/arbitraryInput}.test.ts",
  "test/simulation/*.test.ts",
];

// Importing the server takes longer than most files' tests, so without `isolate` a worker does it once.
const PROJECTS = [
  {
    name: "quick",
    include: ALL_TESTS,
    exclude: [...ISOLATED_TESTS, ...EXHAUSTIVE_TESTS],
    isolate: false,
  },
  { name: "exhaustive", include: EXHAUSTIVE_TESTS, exclude: ISOLATED_TESTS, isolate: false },
  { name: "isolated", include: ISOLATED_TESTS },
];

export default defineConfig({
  resolve: { alias: { "@": fileURLToPath(new URL("./client/src", import.meta.url)) } },
  test: {
    // Each worker holds connection pools, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    unstubEnvs: true,
    projects: PROJECTS.map(test => ({ extends: true, test })),
  },
});

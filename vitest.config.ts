import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

export default defineConfig({
  resolve: { alias: { "@": fileURLToPath(new URL("./client/src", import.meta.url)) } },
  test: {
    // client/test/phone needs React Native's presets, so jest runs it.
    include: [
      "{contract,server,dev}/test/**/*.test.ts",
      "client/test/unit/**/*.test.ts",
      "test/**/*.test.ts",
    ],
    // Each worker holds connection pools, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});

import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["test/phones/*.check.ts"],
    // Metro needs minutes for a bundle with an empty cache.
    hookTimeout: 1_200_000,
    testTimeout: 1_200_000,
  },
});

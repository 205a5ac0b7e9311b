import { fileURLToPath } from "node:url";

// This module is at the same depth as the bundles in dist/, so the paths hold for both.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL("../migrations", import.meta.url));
export const WEB_APP_DIRECTORY = fileURLToPath(new URL("../../client/dist", import.meta.url));

import { defineConfig } from "@playwright/test";
import journeysConfig from "../playwright.config";

export default defineConfig({ ...journeysConfig, testDir: ".", globalSetup: "./exportWebApp.ts" });

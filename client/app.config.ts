import type { ExpoConfig } from "expo/config";

const config: ExpoConfig = {
  name: "Trailmuster",
  slug: "trailmuster",
  scheme: "trailmuster",
  version: "1.0.0",
  userInterfaceStyle: "automatic",
  web: { bundler: "metro", output: "single" },
};

export default config;

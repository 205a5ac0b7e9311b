import { Platform } from "react-native";
import * as z from "zod";
import release from "../../release.json";

export const APP_VERSION = release.version;

const apiUrlSchema = z
  .url({ protocol: /^https$/, error: "EXPO_PUBLIC_API_URL must be an https:// URL" })
  .transform(url => url.replace(/\/+$/, ""));

/** The server hosts the web app, so only phone builds need a setting. */
export function getApiUrl(): string {
  return Platform.OS === "web"
    ? window.location.origin
    : apiUrlSchema.parse(process.env.EXPO_PUBLIC_API_URL);
}

import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { CLIENT_DIRECTORY, runExpoCommand, WEB_SETTINGS } from "../phones/support/expo";

/** The Maps key is inlined at build time, and client/dist has none. Returns the teardown. */
export default async function exportWebApp() {
  const outputDirectory = await mkdtemp(join(tmpdir(), "trailmuster-map-"));
  const options = ["--platform", "web", "--output-dir", outputDirectory];
  await runExpoCommand(["expo", "export", ...options], CLIENT_DIRECTORY, WEB_SETTINGS);
  process.env.WEB_APP_DIRECTORY = outputDirectory;
  return () => rm(outputDirectory, { recursive: true });
}

import { createUpdateRequiredError } from "@trailmuster/contract/errors";
import { APP_VERSION_HEADER } from "@trailmuster/contract/http";
import type { FastifyRequest } from "fastify";
import type { Settings } from "./settings";

const versionCollator = new Intl.Collator("en", { numeric: true });

/** A request that names no version is not from the app, and is served. */
export function assertSupportedVersion(
  { MIN_APP_VERSION }: Settings,
  { headers }: FastifyRequest,
): void {
  const version = headers[APP_VERSION_HEADER];
  if (!MIN_APP_VERSION || typeof version !== "string") return;
  if (versionCollator.compare(version, MIN_APP_VERSION) < 0) throw createUpdateRequiredError();
}

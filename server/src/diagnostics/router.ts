import { crashReportSchema } from "@trailmuster/contract/diagnostics";
import { HOUR_MS } from "@trailmuster/contract/durations";
import { ApiError } from "@trailmuster/contract/errors";
import { sql } from "drizzle-orm";
import { getClientNetwork } from "../core/clientNetwork";
import { consumeLimit, type RateLimit } from "../core/rateLimit";
import type { Router } from "../core/router";

const CRASH_REPORTS_PER_NETWORK: RateLimit = {
  name: "crash_reports_per_network",
  maxCount: 60,
  windowMs: HOUR_MS,
  message: "Too many crash reports.",
};

export const diagnosticsRouter: Router = async (app, { context }) => {
  app.get("/health", async ({ log }) => {
    await context.db.execute(sql`select 1`).catch(error => {
      log.warn({ err: error }, "health check failed");
      throw new ApiError(503, "database_unavailable", "The database cannot be reached.");
    });
    return { status: "ok" };
  });

  // Public, so that a report cannot be linked to a session.
  app.post("/crash-reports", { schema: { body: crashReportSchema } }, async (request, reply) => {
    await consumeLimit(context, CRASH_REPORTS_PER_NETWORK, getClientNetwork(request));
    context.logger.warn({ crash: request.body }, "app crashed");
    return reply.code(204).send();
  });
};

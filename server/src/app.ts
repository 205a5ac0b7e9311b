import cors from "@fastify/cors";
import { MINUTE_MS } from "@trailmuster/contract/durations";
import { ApiError } from "@trailmuster/contract/errors";
import { API_MARKER_HEADER, TRIP_STAMP_HEADER } from "@trailmuster/contract/http";
import { BYTE_LIMITS } from "@trailmuster/contract/limits";
import {
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyPluginAsync,
  fastify,
} from "fastify";
import { validatorCompiler } from "fastify-type-provider-zod";
import { apiRouter } from "./api";
import type { AppContext } from "./core/context";
import { handleError } from "./core/errors";
import { acceptEmptyBodies } from "./core/jsonBody";
import { RequestLogController } from "./core/requestLog";
import { buildProxyTrust } from "./core/trustProxy";
import { NOT_FOUND_PAGE, sendPage } from "./web/page";
import { webRouter } from "./web/router";

const PREFLIGHT_MAX_AGE_SECONDS = 7200;
// Long enough to receive the largest body at 50 kbit/s. A silent connection ends much sooner.
const RECEIVE_TIMEOUT_MS = 30 * MINUTE_MS;
const SILENCE_TIMEOUT_MS = 2 * MINUTE_MS;
// During a deploy another server may have the route, so the app must not take the 404 as a refusal.
const UNKNOWN_ROUTE_RETRY_SECONDS = 5;

/** `plugins` are registered before the routes, so that they can observe them. */
export function buildApp(context: AppContext, plugins: FastifyPluginAsync[]): FastifyInstance {
  const loggerInstance: FastifyBaseLogger = context.logger;
  const app = fastify({
    loggerInstance,
    logController: new RequestLogController(),
    trustProxy: buildProxyTrust(context.settings.TRUST_PROXY),
    requestTimeout: RECEIVE_TIMEOUT_MS,
    connectionTimeout: SILENCE_TIMEOUT_MS,
    bodyLimit: BYTE_LIMITS.requestBody,
    frameworkErrors: handleError,
  });
  acceptEmptyBodies(app);
  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(({ headers }, reply) => {
    if (headers.accept?.includes("text/html")) return sendPage(reply.code(404), NOT_FOUND_PAGE);
    throw new ApiError(
      404,
      "not_found",
      "There is nothing at that address.",
      UNKNOWN_ROUTE_RETRY_SECONDS,
    );
  });
  // Any origin is safe: requests are authorized by bearer token, never by cookie.
  app.register(cors, {
    methods: ["GET", "POST", "PUT", "PATCH", "DELETE"],
    exposedHeaders: [API_MARKER_HEADER, TRIP_STAMP_HEADER, "retry-after"],
    maxAge: PREFLIGHT_MAX_AGE_SECONDS,
  });
  for (const plugin of plugins) app.register(plugin);
  app.register(apiRouter, { context });
  app.register(webRouter, { context });
  return app;
}

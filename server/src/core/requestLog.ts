import { type FastifyReply, type FastifyRequest, LogController } from "fastify";

const SLOW_REQUEST_MS = 1000;

/** Logs one line per request, with the route's pattern: URLs hold invite codes and searches. */
export class RequestLogController extends LogController {
  constructor() {
    super({ disableRequestLogging: true });
  }

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const status = reply.statusCode;
    const durationMs = Math.round(reply.elapsedTime);
    const level = error || status >= 400 || durationMs >= SLOW_REQUEST_MS ? "info" : "debug";
    const { method, routeOptions } = request;
    request.log[level](
      { method, route: routeOptions.url, status, durationMs, err: error ?? undefined },
      "request completed",
    );
  }
}

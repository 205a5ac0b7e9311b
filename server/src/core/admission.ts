// Bounds what one user, and each costly route, may have in flight in this process.
import { ApiError, createBusyError } from "@trailmuster/contract/errors";
import { BYTE_LIMITS } from "@trailmuster/contract/limits";
import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";
import type { AppContext } from "./context";

export const MAX_REQUESTS_PER_USER = 128;
/** In multiples of a route's body limit. */
const BODY_BUDGETS = { user: 2, process: 6 };

declare module "fastify" {
  interface FastifyContextConfig {
    /** Marks a costly route: this many of its handlers run at once, and one per trip or user. */
    concurrency?: number;
    /** A request whose body has at most this many bytes is exempt from `concurrency`. */
    cheapBodyBytes?: number;
  }
}

function createInFlightError(): ApiError {
  return new ApiError(429, "rate_limited", "Too many requests at once. Try again in a moment.", 1);
}

/** Call it after the sign-in hook is added and before the routes are. */
export function limitRequestsInFlight(app: FastifyInstance, { workQueues }: AppContext): void {
  const amountsByKey = new Map<string, number>();

  function addAmount(key: string, amount: number): void {
    const total = (amountsByKey.get(key) ?? 0) + amount;
    if (total === 0) amountsByKey.delete(key);
    else amountsByKey.set(key, total);
  }

  /** Returns false if `amount` does not fit. Otherwise it counts until the reply ends. */
  function reserveAmount(
    reply: FastifyReply,
    key: string,
    amount: number,
    capacity: number,
  ): boolean {
    if (reply.raw.destroyed || (amountsByKey.get(key) ?? 0) + amount > capacity) return false;
    addAmount(key, amount);
    reply.raw.once("close", () => addAmount(key, -amount));
    return true;
  }

  // This runs before the body is read, so a refused body is never held in memory.
  async function admitRequest(request: FastifyRequest, reply: FastifyReply): Promise<void> {
    const { userId } = request.caller;
    if (!reserveAmount(reply, userId, 1, MAX_REQUESTS_PER_USER)) throw createInFlightError();
    const { url = "", bodyLimit } = request.routeOptions;
    if (bodyLimit <= BYTE_LIMITS.requestBody) return;
    const byteCount = Math.min(Number(request.headers["content-length"] ?? bodyLimit), bodyLimit);
    if (!reserveAmount(reply, url + userId, byteCount, bodyLimit * BODY_BUDGETS.user)) {
      throw createInFlightError();
    }
    if (!reserveAmount(reply, url, byteCount, bodyLimit * BODY_BUDGETS.process))
      throw createBusyError();
  }

  app.addHook("onRequest", admitRequest);
  app.addHook("onRoute", route => {
    const { url, handler, config } = route;
    if (!config?.concurrency) return;
    route.handler = function queueHandler(request, reply) {
      const isCheap = Number(request.headers["content-length"]) <= (config.cheapBodyBytes ?? -1);
      if (isCheap) return handler.call(this, request, reply);
      const { tripId = request.caller.userId } = request.params as { tripId?: string };
      const runHandler = async (): Promise<unknown> => {
        if (reply.raw.destroyed) throw createBusyError();
        return handler.call(this, request, reply);
      };
      // The outer queue keeps one trip's requests from filling the route's.
      return workQueues.run(url + tripId, () =>
        workQueues.run(url, runHandler, config.concurrency),
      );
    };
  });
}

import { MINIMAL_REPLY_PREFERENCE, TRIP_STAMP_HEADER } from "@trailmuster/contract/http";
import type { FastifyReply } from "fastify";
import type { AppContext } from "../core/context";
import type { TripWrite } from "./tripTransaction";
import { type Stamped, writeTripWithoutResult } from "./writeTrip";

export function sendStamped(
  reply: FastifyReply,
  status: 200 | 201 | 204,
  { result, stamp }: Stamped<unknown>,
): FastifyReply {
  reply.header(TRIP_STAMP_HEADER, stamp);
  const isMinimal = reply.request.headers.prefer?.includes(MINIMAL_REPLY_PREFERENCE);
  return isMinimal ? reply.code(204).send() : reply.code(status).send(result);
}

type WriteRunner = (
  reply: FastifyReply,
  tripId: string,
  apply: (write: TripWrite) => Promise<void>,
) => Promise<FastifyReply>;

/** Returns a function that runs `apply` as the request's caller and answers 204. */
export function createWriteRunner(context: AppContext): WriteRunner {
  return async (reply, tripId, apply) => {
    const { caller } = reply.request;
    return sendStamped(reply, 204, await writeTripWithoutResult(context, caller, tripId, apply));
  };
}

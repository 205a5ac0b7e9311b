import { TRIP_STAMP_HEADER } from "@trailmuster/contract/http";
import type { FastifyReply } from "fastify";
import type { Stamped } from "./writeTrip";

export function sendStamped(
  reply: FastifyReply,
  status: 200 | 201 | 204,
  { result, stamp }: Stamped<unknown>,
): FastifyReply {
  return reply.code(status).header(TRIP_STAMP_HEADER, stamp).send(result);
}

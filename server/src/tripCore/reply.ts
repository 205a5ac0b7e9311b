import { MINIMAL_REPLY_PREFERENCE, TRIP_STAMP_HEADER } from "@trailmuster/contract/http";
import type { FastifyReply } from "fastify";
import type { Stamped } from "./writeTrip";

export function sendStamped(
  reply: FastifyReply,
  status: 200 | 201 | 204,
  { result, stamp }: Stamped<unknown>,
): FastifyReply {
  reply.header(TRIP_STAMP_HEADER, stamp);
  const isMinimal = reply.request.headers.prefer?.includes(MINIMAL_REPLY_PREFERENCE);
  return isMinimal ? reply.code(204).send() : reply.code(status).send(result);
}

import { randomUUID } from "node:crypto";
import { IDEMPOTENCY_KEY_HEADER } from "@trailmuster/contract/http";
import type { FastifyRequest } from "fastify";
import { getClientNetwork } from "../core/clientNetwork";
import { hashText } from "../core/hash";

/** The origin of a request that presents credentials. */
export interface Requester {
  network: string;
  /** The same for each repeat of a request, so that a lost reply does not spend a code or link. */
  redeemerHash: string;
}

export function getRequester(request: FastifyRequest): Requester {
  const key = request.headers[IDEMPOTENCY_KEY_HEADER] ?? randomUUID();
  return { network: getClientNetwork(request), redeemerHash: hashText(`${request.url} ${key}`) };
}

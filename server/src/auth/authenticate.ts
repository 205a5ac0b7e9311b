import type { IncomingHttpHeaders } from "node:http";
import { createInvalidInputError } from "@trailmuster/contract/errors";
import { FINAL_REFUSAL_PREFERENCE, IDEMPOTENCY_KEY_HEADER } from "@trailmuster/contract/http";
import type { FastifyRequest } from "fastify";
import type { Caller } from "../core/caller";
import type { AppContext } from "../core/context";
import { hashText } from "../core/hash";
import { consumeUserRequest } from "../core/rateLimit";
import { authenticateToken } from "./sessions";

const IDEMPOTENCY_KEY_FORMAT = /^[\x20-\x7e]{1,255}$/;

export function getBearerToken({ headers }: { headers: IncomingHttpHeaders }): string | undefined {
  return /^Bearer +(\S+)$/i.exec(headers.authorization ?? "")?.[1];
}

function getIdempotency(request: FastifyRequest): Caller["idempotency"] {
  const key = request.headers[IDEMPOTENCY_KEY_HEADER];
  if (key === undefined) return undefined;
  if (typeof key !== "string" || !IDEMPOTENCY_KEY_FORMAT.test(key)) {
    throw createInvalidInputError("Idempotency-Key must be 1 to 255 ASCII characters.");
  }
  return {
    key,
    requestHash: hashText(`${request.method} ${request.url}`),
    isRefusalFinal: request.headers.prefer?.includes(FINAL_REFUSAL_PREFERENCE) ?? false,
  };
}

export async function authenticateRequest(
  context: AppContext,
  request: FastifyRequest,
): Promise<void> {
  const caller = await authenticateToken(context, getBearerToken(request));
  await consumeUserRequest(context, caller.userId);
  request.caller = { ...caller, idempotency: getIdempotency(request) };
}

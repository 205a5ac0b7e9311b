import type { BatchAnswer, BatchRequest } from "@trailmuster/contract/batch";
import { createInvalidInputError, errorBodySchema } from "@trailmuster/contract/errors";
import {
  FINAL_REFUSAL_PREFERENCE,
  IDEMPOTENCY_KEY_HEADER,
  MINIMAL_REPLY_PREFERENCE,
  TRIP_STAMP_HEADER,
} from "@trailmuster/contract/http";
import { errorCodes, type FastifyRequest } from "fastify";
import type { AppContext } from "../core/context";

/** No request starts after this time, because the caller sees no progress until the reply. */
const BATCH_TIMEOUT_MS = 3000;
const BATCHED_HEADER = "trailmuster-batched";

/** Runs the route with all of its hooks, so sign-in, limits and rules apply as to any request. */
async function runRequest(
  { server, ip, headers: { authorization } }: FastifyRequest,
  { method, url, key, body }: BatchRequest,
): Promise<BatchAnswer> {
  const response = await server.inject({
    method,
    url,
    remoteAddress: ip,
    headers: {
      authorization,
      "content-type": "application/json",
      prefer: `${MINIMAL_REPLY_PREFERENCE}, ${FINAL_REFUSAL_PREFERENCE}`,
      [BATCHED_HEADER]: "1",
      ...(key !== undefined && { [IDEMPOTENCY_KEY_HEADER]: key }),
    },
    payload: JSON.stringify(body),
  });
  const { statusCode: status, headers } = response;
  if (status < 400) return { status, stamp: Number(headers[TRIP_STAMP_HEADER] ?? 0) };
  const retryAfterSeconds = Number(headers["retry-after"]) || undefined;
  return { status, ...errorBodySchema.parse(response.json()), retryAfterSeconds };
}

/** A server that is shutting down starts no more requests. Any other `error` is rethrown. */
function answerShutdown(error: unknown): BatchAnswer {
  if (!(error instanceof errorCodes.FST_ERR_REOPENED_CLOSE_SERVER)) throw error;
  return { status: 503, code: "server_error", message: "The server is restarting." };
}

/** Runs `requests` in order, up to the first error, because a later one may depend on it. */
export async function runBatch(
  { clock }: AppContext,
  batch: FastifyRequest,
  requests: BatchRequest[],
): Promise<BatchAnswer[]> {
  if (batch.headers[BATCHED_HEADER]) throw createInvalidInputError("A batch can't hold a batch.");
  const deadlineMs = clock.now() + BATCH_TIMEOUT_MS;
  const answers: BatchAnswer[] = [];
  for (const request of requests) {
    const answer = await runRequest(batch, request).catch(answerShutdown);
    answers.push(answer);
    if ("code" in answer || clock.now() > deadlineMs) break;
  }
  return answers;
}

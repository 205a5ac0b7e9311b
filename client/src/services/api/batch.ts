import { BATCH_PATH, type BatchAnswer, batchResultSchema } from "@trailmuster/contract/batch";
import { ApiError, isRefusal } from "@trailmuster/contract/errors";
import {
  FINAL_REFUSAL_PREFERENCE,
  IDEMPOTENCY_KEY_HEADER,
  MINIMAL_REPLY_PREFERENCE,
} from "@trailmuster/contract/http";
import axios from "axios";
import type { HttpRequest, Transport } from "./transport";

export interface KeyedRequest extends HttpRequest<unknown> {
  /** The request's Idempotency-Key. */
  key: string;
}

/** The trip's stamp after an accepted write, or the server's error. */
export type WriteOutcome = number | ApiError;

function toOutcome(answer: BatchAnswer): WriteOutcome {
  if ("stamp" in answer) return answer.stamp;
  return new ApiError(answer.status, answer.code, answer.message, answer.retryAfterSeconds);
}

/** Returns `error` if it is a refusal, and rethrows it otherwise. */
function catchRefusal(error: unknown): ApiError {
  if (isRefusal(error)) return error;
  throw error;
}

export function sendWrite(
  send: Transport,
  { key, ...request }: KeyedRequest,
): Promise<WriteOutcome> {
  const prefer = `${MINIMAL_REPLY_PREFERENCE}, ${FINAL_REFUSAL_PREFERENCE}`;
  const headers = { [IDEMPOTENCY_KEY_HEADER]: key, prefer };
  return send({ ...request, headers }).then(({ tripStamp }) => tripStamp, catchRefusal);
}

/** Resolves to the outcomes of the first `requests`, in order. Only the last can be an error. */
export async function sendBatch(
  send: Transport,
  requests: KeyedRequest[],
): Promise<WriteOutcome[]> {
  const data = {
    requests: requests.map(({ method, url, params, key, data: body }) => ({
      method,
      url: axios.getUri({ url, params }),
      key,
      body,
    })),
  };
  const { body } = await send({ method: "POST", url: BATCH_PATH, data, schema: batchResultSchema });
  return body.answers.map(toOutcome);
}

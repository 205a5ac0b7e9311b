import { FINAL_REFUSAL_PREFERENCE, IDEMPOTENCY_KEY_HEADER } from "@trailmuster/contract/http";
import { runWithRetries } from "@trailmuster/contract/retry";
import type { Clock } from "@/core/device";
import { sleep } from "../device/clock";
import { type HttpRequest, isClientError, type Transport } from "./transport";

interface ApiRequest<Body = unknown> extends HttpRequest<Body> {
  /** Pass false for a single attempt. */
  retry?: boolean;
  onRetry?(error: unknown): void;
}

export interface ApiClient {
  /** Resolves to the parsed body. Rejects with an ApiError or a NetworkError. */
  request<Body = void>(request: ApiRequest<Body>): Promise<Body>;
}

/** Returns a client that retries network failures and 5xx responses after 1, 2 and 4 s. */
export function createApiClient(
  transport: Transport,
  { clock, createId }: { clock: Clock; createId(): string },
): ApiClient {
  return {
    async request({ retry = true, onRetry, ...request }) {
      const isWrite = (request.method ?? "GET") !== "GET";
      const headers = {
        ...(isWrite && { [IDEMPOTENCY_KEY_HEADER]: createId(), prefer: FINAL_REFUSAL_PREFERENCE }),
        ...request.headers,
      };
      const { body } = await runWithRetries(() => transport({ ...request, headers }), {
        isRetryable: error => retry && !request.signal?.aborted && !isClientError(error),
        sleep: durationMs => sleep(clock, durationMs),
        onRetry,
      });
      return body;
    },
  };
}

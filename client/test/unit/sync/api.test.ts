import { randomUUID } from "node:crypto";
import { ApiError } from "@trailmuster/contract/errors";
import { API_MARKER_HEADER, IDEMPOTENCY_KEY_HEADER } from "@trailmuster/contract/http";
import { expect, test } from "vitest";
import * as z from "zod";
import { createApiClient } from "@/services/api/client";
import { createHttpClient, createTransport, NetworkError } from "@/services/api/transport";
import { getBackoffMs } from "@/sync/task";
import { createManualClock } from "../support/manualClock";

const ERROR_BODY = JSON.stringify({ code: "some_code", message: "Some message." });
const API_HEADERS = { [API_MARKER_HEADER]: "1" };

/** Sends one POST to a server that always gives `response`. */
async function postAndFail(response: object, options: object = {}) {
  const clock = createManualClock(0);
  const attempts = [];
  const http = createHttpClient("http://127.0.0.1");
  http.defaults.adapter = async config => {
    attempts.push({ atMs: clock.now(), key: config.headers[IDEMPOTENCY_KEY_HEADER] });
    return { headers: API_HEADERS, data: ERROR_BODY, ...response };
  };
  const api = createApiClient(createTransport(http, { appVersion: "2.0.0", reportError() {} }), {
    clock,
    createId: randomUUID,
  });
  const result = api.request({ method: "POST", url: "/trips", ...options }).catch(error => error);
  await clock.advance(60_000);
  return { error: await result, attempts };
}

test("a 5xx response is retried after 1, 2 and 4 seconds", async () => {
  const { attempts } = await postAndFail({ status: 503 });

  expect(attempts.map(({ atMs }) => atMs)).toEqual([0, 1000, 3000, 7000]);
});

test("every attempt of a write has the same idempotency key", async () => {
  const { attempts } = await postAndFail({ status: 503 });

  expect([...new Set(attempts.map(({ key }) => key))]).toEqual([expect.any(String)]);
});

test.each([400, 401, 404, 429])("a %i response is not retried", async status => {
  const { error, attempts } = await postAndFail({ status });

  expect(error).toEqual(new ApiError(status, "some_code", "Some message."));
  expect(attempts).toHaveLength(1);
});

test("a refusal of a text request keeps its message", async () => {
  const { error } = await postAndFail({ status: 404 }, { responseType: "text" });

  expect(error.message).toBe("Some message.");
});

test.each([200, 401, 404])("a proxy's %i response is a network failure", async status => {
  const { error } = await postAndFail({ status, headers: {} });

  expect(error).toBeInstanceOf(NetworkError);
});

test("a body that does not match the schema is a network failure", async () => {
  const { error } = await postAndFail({ status: 200, data: '{"ite' }, { schema: z.object({}) });

  expect(error).toBeInstanceOf(NetworkError);
});

test.each([
  [1, 0, 1000],
  [3, 0, 4000],
  [3, 0.5, 3000],
  [2000, 0, 30_000],
])(
  "the backoff after %i failures with random value %f is %i ms",
  (failureCount, random, expectedMs) => {
    expect(getBackoffMs(failureCount, random)).toBe(expectedMs);
  },
);

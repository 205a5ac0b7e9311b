import { expect, test, vi } from "vitest";
import { runWithRetries } from "../src/retry";

const error = new Error("unavailable");

test("makes four attempts, 1, 2 and 4 s apart, and rethrows the error", async () => {
  const attempt = vi.fn().mockRejectedValue(error);
  const sleep = vi.fn();
  await expect(runWithRetries(attempt, { isRetryable: () => true, sleep })).rejects.toBe(error);
  expect(attempt).toHaveBeenCalledTimes(4);
  expect(sleep.mock.calls).toEqual([[1000], [2000], [4000]]);
});

test("returns the first success and reports the retry before it", async () => {
  const attempt = vi.fn().mockRejectedValueOnce(error).mockResolvedValue("result");
  const onRetry = vi.fn();
  expect(await runWithRetries(attempt, { isRetryable: () => true, sleep: vi.fn(), onRetry })).toBe(
    "result",
  );
  expect(onRetry.mock.calls).toEqual([[error]]);
});

test("does not repeat an attempt whose error is not retryable", async () => {
  const attempt = vi.fn().mockRejectedValue(error);
  await expect(runWithRetries(attempt, { isRetryable: () => false, sleep: vi.fn() })).rejects.toBe(
    error,
  );
  expect(attempt).toHaveBeenCalledOnce();
});

import { ApiError } from "@trailmuster/contract/errors";
import { expect, test, vi } from "vitest";
import { fetchUntilFresh } from "@/screens/permits/fetchUntilFresh";

function buildOptions(signal = new AbortController().signal) {
  const immediateClock = { now: Date.now, setTimer: callback => callback() };
  return { clock: immediateClock, signal, onResponse: vi.fn(), onRetry: vi.fn() };
}

test("a stale response is delivered and then retried", async () => {
  const fetchData = vi
    .fn()
    .mockResolvedValueOnce({ stale: true })
    .mockResolvedValue({ stale: false });
  const options = buildOptions();
  await fetchUntilFresh(fetchData, options);
  expect(options.onResponse.mock.calls).toEqual([[{ stale: true }], [{ stale: false }]]);
});

test("stale responses and 5xx share four attempts", async () => {
  const fetchData = vi
    .fn()
    .mockRejectedValueOnce(new ApiError(503, "permits_unavailable", ""))
    .mockResolvedValue({ stale: true });
  await expect(fetchUntilFresh(fetchData, buildOptions())).rejects.toThrow("stale");
  expect(fetchData).toHaveBeenCalledTimes(4);
});

test("a 4xx is not retried", async () => {
  const fetchData = vi.fn().mockRejectedValue(new ApiError(404, "not_found", ""));
  await expect(fetchUntilFresh(fetchData, buildOptions())).rejects.toThrow(ApiError);
  expect(fetchData).toHaveBeenCalledOnce();
});

test("an aborted request is not retried", async () => {
  const fetchData = vi.fn().mockRejectedValue(new Error("aborted"));
  await expect(fetchUntilFresh(fetchData, buildOptions(AbortSignal.abort()))).rejects.toThrow(
    "aborted",
  );
  expect(fetchData).toHaveBeenCalledOnce();
});

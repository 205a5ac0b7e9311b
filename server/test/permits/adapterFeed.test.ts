import { expect, test } from "vitest";
import { PermitSourceError } from "../../src/gateways/permitSource";
import { buildRun, FEED_PATH, startStubProvider } from "./stubProvider";

const UNSET_TIME = "0001-01-01T00:00:00Z";

async function fetchWindows(response, signal = new AbortController().signal) {
  const { source } = await startStubProvider({ [FEED_PATH]: response });
  const { items } = await source.fetchLotteryFeed(signal);
  return items;
}

test("converts a run to a window", async () => {
  expect(await fetchWindows({ lotteries: [buildRun({ id: "run-1" })] })).toEqual([
    {
      id: "run-1",
      name: "Summer lottery",
      permitId: "FAC-100-100",
      opensAt: "2090-02-01T15:00:00.000Z",
      closesAt: "2090-03-02T07:59:00.000Z",
      resultsAt: "2090-03-15T15:00:00.000Z",
    },
  ]);
});

test.each([
  ["a nested facility_id", { inventory_info: { facility_id: "7" } }, { permitId: "FAC-7-7" }],
  ["an empty facility_id", { inventory_info: { facility_id: "" } }, { permitId: "FAC-100-100" }],
  ["a numeric inventory_id", { inventory_id: 7, inventory_info: null }, { permitId: "FAC-7-7" }],
  ["the type queuelottery", { inventory_type: "queuelottery" }, { permitId: "FAC-100-100" }],
  ["an unknown status", { status: "LotteryStatusPaused" }, { permitId: "FAC-100-100" }],
  ['"test" inside a word', { name: "Greatest Contest" }, { permitId: "FAC-100-100" }],
  ["no run id", { id: undefined }, { id: "2090-02-01T15:00:00.000Z" }],
  ["an unset announced_at", { announced_at: UNSET_TIME }, { resultsAt: null }],
  ["a missing announced_at", { announced_at: undefined }, { resultsAt: null }],
  [
    "nanoseconds",
    { open_at: "2090-02-01T15:00:00.123456789Z" },
    { opensAt: "2090-02-01T15:00:00.123Z" },
  ],
  [
    "a UTC offset",
    { open_at: "2090-02-01T20:00:00-07:00" },
    { opensAt: "2090-02-02T03:00:00.000Z" },
  ],
])("reads a run with %s", async (_name, fields, expected) => {
  expect(await fetchWindows({ lotteries: [buildRun(fields)] })).toMatchObject([expected]);
});

test.each([
  ["a test name", { name: "Staging Test" }],
  ["an archived name", { name: "Spring Lottery Archived" }],
  ["a fake facility", { inventory_info: { facility_name: "Fake Canyon" } }],
  ["an unset open_at", { open_at: UNSET_TIME }],
  ["an unparseable close_at", { close_at: "soon" }],
  ["a time without a zone", { open_at: "2090-02-01T15:00:00" }],
  ["close_at equal to open_at", { close_at: "2090-02-01T15:00:00Z" }],
  ["no id", { inventory_id: "" }],
])("skips a run with %s and keeps the rest", async (_name, fields) => {
  const lotteries = [buildRun({ inventory_id: "7", ...fields }), buildRun()];
  expect(await fetchWindows({ lotteries })).toMatchObject([{ permitId: "FAC-100-100" }]);
});

test("merges runs with no id that open together into the one that closes last", async () => {
  const lotteries = [buildRun(), buildRun({ close_at: "2090-02-10T00:00:00Z" })];
  expect(await fetchWindows({ lotteries })).toMatchObject([
    { closesAt: "2090-03-02T07:59:00.000Z" },
  ]);
});

test("keeps two runs that open together apart by their ids", async () => {
  const lotteries = [buildRun({ id: "season" }), buildRun({ id: "daily" })];
  expect(await fetchWindows({ lotteries })).toMatchObject([{ id: "season" }, { id: "daily" }]);
});

test.each([
  ["an HTML page", "<html>Recreation</html>"],
  ["truncated JSON", '{"lotteries": [{'],
  ["another envelope", { results: [] }],
  ["an empty list", { lotteries: [] }],
  ["a null list", { lotteries: null }],
  ["a field renamed in every run", { lotteries: [buildRun({ open_at: undefined })] }],
])("rejects %s", async (_name, response) => {
  await expect(fetchWindows(response)).rejects.toThrow(PermitSourceError);
});

test("rejects when the signal times out", async () => {
  const neverRespond = () => new Promise(() => {});
  await expect(fetchWindows(neverRespond, AbortSignal.timeout(20))).rejects.toThrow("no response");
});

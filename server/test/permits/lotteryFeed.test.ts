import { DAY_MS, HOUR_MS, MINUTE_MS } from "@trailmuster/contract/durations";
import { describe, expect, test } from "vitest";
import { toInstant } from "../../src/database/columns";
import { refetchLotteryFeedWithRetries } from "../../src/permits/refreshJob";
import { startStubbedServer } from "./stubbedServer";
import {
  buildRun,
  buildSearchPage,
  buildSearchRecord,
  FEED_PATH,
  SEARCH_PATH,
} from "./stubProvider";

const SCHEDULE_PATH = "/permits/100/lottery";

function buildRunFromNow(opensInMs: number, closesInMs: number) {
  return buildRun({
    open_at: toInstant(Date.now() + opensInMs),
    close_at: toInstant(Date.now() + closesInMs),
    announced_at: undefined,
  });
}

describe("GET /permits/:permitId/lottery", () => {
  test("shares one copy of the feed for 15 minutes", async () => {
    const { provider, clock, user } = await startStubbedServer();
    await user.get(SCHEDULE_PATH);
    clock.advance(14 * MINUTE_MS);
    await user.get(SCHEDULE_PATH);
    expect(provider.countRequests(FEED_PATH)).toBe(1);
    clock.advance(MINUTE_MS);
    await user.get(SCHEDULE_PATH);
    expect(provider.countRequests(FEED_PATH)).toBe(2);
  });

  test("answers with no windows for a permit that is not in the feed", async () => {
    const { provider, user } = await startStubbedServer();
    provider.responses[FEED_PATH] = { lotteries: [buildRun({ inventory_id: "200" })] };
    expect((await user.get(SCHEDULE_PATH)).body).toMatchObject({ windows: [], stale: false });
  });

  test("answers 503 after one feed request if the feed was never read", async () => {
    const { provider, user } = await startStubbedServer();
    provider.responses[FEED_PATH] = { error: "maintenance" };
    expect((await user.get(SCHEDULE_PATH)).status).toBe(503);
    expect(provider.countRequests(FEED_PATH)).toBe(1);
  });

  test.each(["<html></html>", 404, { lotteries: [] }])(
    "keeps the saved windows, marked stale, when the feed answers %j",
    async response => {
      const { provider, clock, user } = await startStubbedServer();
      const { body: saved } = await user.get(SCHEDULE_PATH);
      provider.responses[FEED_PATH] = response;
      clock.advance(HOUR_MS);
      expect(saved.windows).toHaveLength(1);
      expect((await user.get(SCHEDULE_PATH)).body).toEqual({ ...saved, stale: true });
    },
  );

  test("replaces a window that the provider moved", async () => {
    const { provider, clock, user } = await startStubbedServer();
    await user.get(SCHEDULE_PATH);
    provider.responses[FEED_PATH] = { lotteries: [buildRun({ open_at: "2090-02-08T15:00:00Z" })] };
    clock.advance(HOUR_MS);
    expect((await user.get(SCHEDULE_PATH)).body.windows).toMatchObject([
      { opensAt: "2090-02-08T15:00:00.000Z" },
    ]);
  });

  test("keeps a closed window that the feed dropped", async () => {
    const { provider, clock, user } = await startStubbedServer();
    const run = buildRunFromNow(-DAY_MS, HOUR_MS);
    provider.responses[FEED_PATH] = { lotteries: [run] };
    await user.get(SCHEDULE_PATH);
    provider.responses[FEED_PATH] = { lotteries: [buildRun({ inventory_id: "200" })] };
    clock.advance(2 * HOUR_MS);
    expect((await user.get(SCHEDULE_PATH)).body.windows).toMatchObject([{ opensAt: run.open_at }]);
  });

  test("sends only the nearest 36 windows of a daily lottery", async () => {
    const { provider, user } = await startStubbedServer();
    const lotteries = Array.from({ length: 400 }, (_, index) =>
      buildRunFromNow((index - 300) * DAY_MS - HOUR_MS, (index - 300) * DAY_MS + HOUR_MS),
    );
    provider.responses[FEED_PATH] = { lotteries };
    const { windows } = (await user.get(SCHEDULE_PATH)).body;
    expect(windows.map(window => window.opensAt)).toEqual(
      lotteries.slice(295, 331).map(run => run.open_at),
    );
  });

  test("sends a seasonal window although many daily ones closed after it", async () => {
    const { provider, user } = await startStubbedServer();
    const seasonalRun = buildRunFromNow(-40 * DAY_MS, -20 * DAY_MS);
    const dailyRuns = Array.from({ length: 15 }, (_, index) =>
      buildRunFromNow(-index * DAY_MS - HOUR_MS, -index * DAY_MS),
    );
    provider.responses[FEED_PATH] = { lotteries: [seasonalRun, ...dailyRuns] };
    expect((await user.get(SCHEDULE_PATH)).body.windows[0].opensAt).toBe(seasonalRun.open_at);
  });

  test("has the window of a permit that entered the catalogue after the feed was read", async () => {
    const { provider, clock, user } = await startStubbedServer();
    provider.responses[FEED_PATH] = { lotteries: [buildRun({ inventory_id: "200" })] };
    await user.get("/permits");
    provider.responses[SEARCH_PATH] = buildSearchPage(buildSearchRecord({ entity_id: "200" }));
    provider.responses[FEED_PATH] = 503;
    clock.advance(DAY_MS);
    expect((await user.get("/permits/200/lottery")).body.windows).toHaveLength(1);
  });
});

test("search reports windows as null if the feed was never read", async () => {
  const { provider, user } = await startStubbedServer();
  provider.responses[FEED_PATH] = 503;
  expect((await user.get("/permits")).body).toMatchObject({
    items: [{ windows: null }],
    stale: true,
  });
});

describe("refetchLotteryFeedWithRetries", () => {
  test("refetches a feed that is still fresh", async () => {
    const { provider, context, user } = await startStubbedServer();
    await user.get(SCHEDULE_PATH);
    await refetchLotteryFeedWithRetries(context);
    expect(provider.countRequests(FEED_PATH)).toBe(2);
  });

  test("retries after a 5xx", async () => {
    const { provider, context } = await startStubbedServer();
    const responses = [503, { lotteries: [buildRun()] }];
    provider.responses[FEED_PATH] = () => responses.shift();
    await refetchLotteryFeedWithRetries(context);
    expect(provider.countRequests(FEED_PATH)).toBe(2);
  });

  test("stops when its signal aborts during a request", async () => {
    const { provider, context } = await startStubbedServer();
    const controller = new AbortController();
    provider.responses[FEED_PATH] = () => new Promise(() => controller.abort());
    await expect(refetchLotteryFeedWithRetries(context, controller.signal)).rejects.toThrow(
      "aborted",
    );
    expect(provider.countRequests(FEED_PATH)).toBe(1);
  });

  test("does not retry after a 4xx", async () => {
    const { provider, context } = await startStubbedServer();
    provider.responses[FEED_PATH] = 404;
    await expect(refetchLotteryFeedWithRetries(context)).rejects.toMatchObject({ status: 404 });
    expect(provider.countRequests(FEED_PATH)).toBe(1);
  });
});

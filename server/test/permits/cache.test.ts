import { EventEmitter, once } from "node:events";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@trailmuster/contract/durations";
import { describe, expect, test, vi } from "vitest";
import { checkLotteries } from "../../src/alerts/job";
import { refetchExpiredResource } from "../../src/permits/refetch";
import { getCatalogueResource } from "../../src/permits/resources";
import { PREVIEW_URL, startStubbedServer } from "./stubbedServer";
import {
  ASSET_MEDIA_PATH,
  buildContent,
  buildMediaItem,
  buildSearchPage,
  buildSearchRecord,
  CONTENT_PATH,
  FEED_PATH,
  SEARCH_PATH,
} from "./stubProvider";

describe("catalogue", () => {
  test("is refetched after 24 hours and not before", async () => {
    const { provider, clock, user } = await startStubbedServer();
    await user.get("/permits");
    clock.advance(23 * HOUR_MS);
    await user.get("/permits?q=granite");
    expect(provider.countRequests(SEARCH_PATH)).toBe(1);
    clock.advance(HOUR_MS);
    await user.get("/permits");
    expect(provider.countRequests(SEARCH_PATH)).toBe(2);
  });

  test.each(["/permits", "/permits/100", "/permits/100/lottery"])(
    "%s answers 503 after one provider request when nothing is saved",
    async path => {
      const { provider, user } = await startStubbedServer();
      provider.responses[SEARCH_PATH] = 503;
      expect(await user.get(path)).toMatchObject({
        status: 503,
        body: { code: "permits_unavailable" },
      });
      expect(provider.requests).toHaveLength(1);
    },
  );

  test("is served as stale, with its true fetchedAt, when a refetch fails", async () => {
    const { provider, clock, user } = await startStubbedServer();
    const { body: saved } = await user.get("/permits");
    provider.responses[SEARCH_PATH] = "<html></html>";
    clock.advance(DAY_MS);
    expect((await user.get("/permits")).body).toEqual({ ...saved, stale: true });
  });

  test("keeps a permit that it no longer lists readable by id", async () => {
    const { provider, clock, user } = await startStubbedServer();
    await user.get("/permits");
    provider.responses[SEARCH_PATH] = buildSearchPage(buildSearchRecord({ entity_id: "200" }));
    clock.advance(DAY_MS);
    expect((await user.get("/permits")).body.items).toMatchObject([{ id: "FAC-200-200" }]);
    expect((await user.get("/permits/100")).body.name).toBe("Granite Basin");
  });

  test("is fetched by the job before it expires, so that a search does not wait", async () => {
    const { provider, context, clock, user } = await startStubbedServer();
    await checkLotteries(context);
    clock.advance(23 * HOUR_MS);
    await checkLotteries(context);
    provider.responses[SEARCH_PATH] = 503;
    clock.advance(2 * HOUR_MS);
    expect((await user.get("/permits")).body.stale).toBe(false);
  });

  test("does not hold a caller past its deadline while the job fetches it", async () => {
    const { provider, context } = await startStubbedServer();
    const gate = new EventEmitter();
    provider.responses[SEARCH_PATH] = () =>
      once(gate, "open").then(() => buildSearchPage(buildSearchRecord()));
    const job = checkLotteries(context);
    await vi.waitUntil(() => provider.countRequests(SEARCH_PATH) === 1, { timeout: 10_000 });

    const isFresh = await refetchExpiredResource(
      context,
      getCatalogueResource(context),
      AbortSignal.timeout(20),
    );

    gate.emit("open");
    await job;
    expect(isFresh).toBe(false);
  });

  test("is not refetched to watch a saved permit", async () => {
    const { provider, clock, user } = await startStubbedServer();
    await user.get("/permits");
    clock.advance(2 * DAY_MS);
    expect((await user.post("/watch", { permitId: "100" })).status).toBe(201);
    expect(provider.countRequests(SEARCH_PATH)).toBe(1);
  });
});

describe("detail", () => {
  test("is refetched after 24 hours and not before", async () => {
    const { provider, clock, user } = await startStubbedServer();
    await user.get("/permits/100");
    provider.responses[CONTENT_PATH] = buildContent({ description: { description: "Revised." } });
    expect((await user.get("/permits/100")).body.description).toBe("High lakes.");
    clock.advance(DAY_MS);
    expect((await user.get("/permits/100")).body.description).toBe("Revised.");
  });

  test("has the catalogue's new name after 24 hours, without a search", async () => {
    const { provider, clock, user } = await startStubbedServer();
    await user.get("/permits/100");
    provider.responses[SEARCH_PATH] = buildSearchPage(buildSearchRecord({ name: "Granite Lakes" }));
    clock.advance(DAY_MS);
    expect((await user.get("/permits/100")).body.name).toBe("Granite Lakes");
  });

  test("is served as stale, with its true fetchedAt, when a refetch fails", async () => {
    const { provider, clock, user } = await startStubbedServer();
    const { body: saved } = await user.get("/permits/100");
    provider.responses[CONTENT_PATH] = 500;
    clock.advance(DAY_MS);
    expect((await user.get("/permits/100")).body).toEqual({ ...saved, stale: true });
  });

  test("prefers the catalogue's state to the ranger office's", async () => {
    const { provider, user } = await startStubbedServer();
    provider.responses[CONTENT_PATH] = buildContent({ addresses: [{ state: "UT" }] });
    expect((await user.get("/permits/100")).body.state).toBe("AZ");
  });

  test("has the preview image until the photos can be fetched", async () => {
    const { provider, user } = await startStubbedServer();
    provider.responses[ASSET_MEDIA_PATH] = 500;
    expect((await user.get("/permits/100")).body).toMatchObject({
      photoUrls: [PREVIEW_URL],
      stale: false,
    });
    provider.responses[ASSET_MEDIA_PATH] = { result: [buildMediaItem("b")] };
    expect((await user.get("/permits/100")).body.photoUrls).toEqual(["https://cdn.example/b.webp"]);
  });

  test("marks an inactive permit as retired and hides it from search", async () => {
    const { provider, user } = await startStubbedServer();
    provider.responses[CONTENT_PATH] = buildContent({ is_inactive: true });
    expect((await user.get("/permits/100")).body.retired).toBe(true);
    expect((await user.get("/permits?q=granite")).body.items).toEqual([]);
  });

  test("treats a 404 for a listed permit as a failed check", async () => {
    const { provider, user } = await startStubbedServer();
    provider.responses[CONTENT_PATH] = 404;
    expect((await user.get("/permits/100")).body).toMatchObject({ retired: false, stale: true });
    expect((await user.get("/permits?q=granite")).body.items).toHaveLength(1);
  });

  test("marks a permit as retired after a 404 if the catalogue has dropped it too", async () => {
    const { provider, clock, user } = await startStubbedServer();
    await user.get("/permits");
    provider.responses[SEARCH_PATH] = buildSearchPage(buildSearchRecord({ entity_id: "200" }));
    provider.responses[CONTENT_PATH] = 404;
    clock.advance(DAY_MS);
    await user.get("/permits");
    expect((await user.get("/permits/100")).body.retired).toBe(true);
  });

  test("lists an inactive permit again if the catalogue still has it a day later", async () => {
    const { provider, clock, user } = await startStubbedServer();
    provider.responses[CONTENT_PATH] = buildContent({ is_inactive: true });
    await user.get("/permits/100");
    clock.advance(DAY_MS);
    expect((await user.get("/permits?q=granite")).body.items).toHaveLength(1);
  });
});

describe("provider requests", () => {
  test("are shared by simultaneous callers", async () => {
    const { provider, user } = await startStubbedServer();
    const paths = Array(10).fill(["/permits", "/permits/100", "/permits/100/lottery"]).flat();
    const responses = await Promise.all(paths.map(path => user.get(path)));
    expect(responses.map(response => response.status)).toEqual(Array(30).fill(200));
    expect(provider.requests.map(request => request.path).sort()).toEqual(
      [SEARCH_PATH, FEED_PATH, CONTENT_PATH, ASSET_MEDIA_PATH].sort(),
    );
  });

  test.each([403, 429])("stop for ten minutes after status %i", async status => {
    const { provider, clock, user } = await startStubbedServer();
    provider.responses[FEED_PATH] = status;
    await user.get("/permits");
    clock.advance(9 * MINUTE_MS);
    expect((await user.get("/permits/100")).body.stale).toBe(true);
    expect(provider.countRequests(CONTENT_PATH)).toBe(0);
    clock.advance(MINUTE_MS);
    expect((await user.get("/permits/100")).body.stale).toBe(false);
  });
});

import { describe, expect, test } from "vitest";
import { PermitSourceError } from "../../src/gateways/permitSource";
import {
  ASSET_MEDIA_PATH,
  buildContent,
  buildMediaItem,
  CONTENT_PATH,
  PERMIT_MEDIA_PATH,
  RIDB_MEDIA_PATH,
  startStubProvider,
} from "./stubProvider";

describe("content", () => {
  async function fetchContent(response) {
    const { source } = await startStubProvider({ [CONTENT_PATH]: response });
    return source.fetchContent("100", new AbortController().signal);
  }

  test("converts HTML sections to plain text", async () => {
    const description = {
      description:
        '<h2>Overview</h2><p>Lakes&nbsp;&amp; <a href="/x">passes</a>.</p><script>x()</script>',
      lottery_information: "<ul><li>Apply once.</li><li>Pay in time.</li></ul>",
    };
    expect(await fetchContent(buildContent({ description }))).toMatchObject({
      overview: "Overview\n\nLakes & passes.",
      lotteryRules: "• Apply once.\n• Pay in time.",
    });
  });

  test("lists important dates as text, in display order", async () => {
    const important_dates = [
      { description: "Results ", display_order: 2, start_date: "March 15", end_date: "" },
      "invalid",
      { description: "Apply", display_order: 1, start_date: "February 1", end_date: "March 1" },
    ];
    const content = await fetchContent(buildContent({ important_dates }));
    expect(content.importantDates).toEqual([
      { description: "Apply", dates: "February 1 – March 1" },
      { description: "Results", dates: "March 15" },
    ]);
  });

  test("accepts null lists and a missing description", async () => {
    const response = buildContent({
      description: undefined,
      addresses: null,
      important_dates: null,
    });
    expect(await fetchContent(response)).toMatchObject({
      overview: "",
      importantDates: [],
      state: null,
    });
  });

  test("resolves to null for an inactive permit", async () => {
    expect(await fetchContent(buildContent({ is_inactive: true }))).toBeNull();
  });

  test.each([
    ["a payload without an id", buildContent({ id: "" })],
    ["an HTML page", "<html>Recreation</html>"],
    ["status 404", 404],
    ["status 500", 500],
  ])("rejects %s", async (_name, response) => {
    await expect(fetchContent(response)).rejects.toThrow(PermitSourceError);
  });
});

describe("photos", () => {
  const siteResponse = { result: [buildMediaItem("site", { credits: "A. Ranger" })] };
  const sitePhotos = [{ url: "https://cdn.example/site.webp", credit: "A. Ranger" }];

  async function fetchPhotos(responses, ridbApiKey?) {
    const { source } = await startStubProvider(responses, ridbApiKey);
    return source.fetchPhotos("100", new AbortController().signal);
  }

  test("puts the primary photo first and the rest by position", async () => {
    const result = [
      buildMediaItem("c", { position: 2 }),
      buildMediaItem("a", { position: 9, is_primary: true }),
      buildMediaItem("b", { position: 1 }),
    ];
    const photos = await fetchPhotos({ [ASSET_MEDIA_PATH]: { result } });
    expect(photos.map(photo => new URL(photo.url).pathname)).toEqual([
      "/a.webp",
      "/b.webp",
      "/c.webp",
    ]);
  });

  test.each([
    { is_public: false },
    { is_deactivated: true },
    { is_virtual_tour: true },
    { mime_type: "video/mp4" },
    { url: "http://cdn.example/other.jpg" },
    { url: "https://cdn.example/site.webp" },
    { url: null },
  ])("skips an item with %j", async fields => {
    const result = [...siteResponse.result, buildMediaItem("other", fields)];
    expect(await fetchPhotos({ [ASSET_MEDIA_PATH]: { result } })).toEqual(sitePhotos);
  });

  test("returns at most 20 photos", async () => {
    const result = Array.from({ length: 25 }, (_, index) => buildMediaItem(`${index}`));
    expect(await fetchPhotos({ [ASSET_MEDIA_PATH]: { result } })).toHaveLength(20);
  });

  test.each([{ result: [] }, { result: null }, 404, "<html></html>"])(
    "tries the permit path when the asset path answers %j",
    async response => {
      const responses = { [ASSET_MEDIA_PATH]: response, [PERMIT_MEDIA_PATH]: siteResponse };
      expect(await fetchPhotos(responses)).toEqual(sitePhotos);
    },
  );

  test("asks only RIDB when a key is set", async () => {
    const RECDATA = [
      { URL: "https://cdn.example/b.jpg", MediaType: "Image", Credits: "" },
      { URL: "https://cdn.example/tour", MediaType: "Video" },
      { URL: "https://cdn.example/a.jpg", MediaType: "Image", Credits: "USFS", IsPrimary: true },
    ];
    const { source, requests } = await startStubProvider({ [RIDB_MEDIA_PATH]: { RECDATA } }, "key");
    expect(await source.fetchPhotos("100", new AbortController().signal)).toEqual([
      { url: "https://cdn.example/a.jpg", credit: "USFS" },
      { url: "https://cdn.example/b.jpg", credit: "" },
    ]);
    expect(requests).toMatchObject([{ headers: { apikey: "key" } }]);
  });

  test.each([401, 403, 500])("uses the site's photos when RIDB answers %i", async status => {
    const responses = { [RIDB_MEDIA_PATH]: status, [ASSET_MEDIA_PATH]: siteResponse };
    expect(await fetchPhotos(responses, "key")).toEqual(sitePhotos);
  });

  test("rejects instead of reporting no photos when a lookup failed", async () => {
    await expect(fetchPhotos({ [ASSET_MEDIA_PATH]: 503 })).rejects.toThrow("returned 503");
  });

  test.each([403, 429])("tries no other path after the site answers %i", async status => {
    const responses = { [ASSET_MEDIA_PATH]: status, [PERMIT_MEDIA_PATH]: siteResponse };
    await expect(fetchPhotos(responses)).rejects.toMatchObject({ status });
  });
});

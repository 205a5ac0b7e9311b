import { expect, test } from "vitest";
import { PermitSourceError } from "../../src/gateways/permitSource";
import { buildSearchPage, buildSearchRecord, SEARCH_PATH, startStubProvider } from "./stubProvider";

async function fetchCatalogue(response) {
  const { source, requests } = await startStubProvider({ [SEARCH_PATH]: response });
  return { ...(await source.fetchCatalogue(new AbortController().signal)), requests };
}

async function convertRecord(fields) {
  const { items } = await fetchCatalogue(buildSearchPage(buildSearchRecord(fields)));
  return items[0];
}

test("converts a search record", async () => {
  const record = await convertRecord({
    id: "100_permit",
    name: " Granite Basin ",
    parent_name: "Example National Forest",
    city: "Bishop",
    state_code: "New Mexico",
    latitude: "36.50000000000000",
    longitude: "-105.40000000000000",
    description: "High\u00a0lakes &amp; passes.</p>",
    preview_image_url: "https://cdn.example/a.webp",
    time_zone: "America/Denver",
  });
  expect(record).toEqual({
    id: "FAC-100-100",
    name: "Granite Basin",
    facilityName: "Example National Forest",
    city: "Bishop",
    state: "NM",
    lat: 36.5,
    lon: -105.4,
    summary: "High lakes & passes.",
    previewUrl: "https://cdn.example/a.webp",
    timeZone: "America/Denver",
  });
});

test.each([
  ["omitted fields", {}, { facilityName: "", state: null, lat: null, previewUrl: null }],
  [
    "an upper-case name",
    { name: "NORTH FORK OF THE ELK (2 Rivers)" },
    { name: "North Fork of the Elk (2 Rivers)" },
  ],
  ["an acronym", { name: "Seashore ORV Permit" }, { name: "Seashore ORV Permit" }],
  ["NUL in a name", { name: "Gran\0ite" }, { name: "Granite" }],
  ["a state in the address only", { addresses: [{ state_code: "UT" }] }, { state: "UT" }],
  ["unset coordinates", { latitude: "0", longitude: "0" }, { lat: null, lon: null }],
  ["coordinates outside the US", { latitude: "-70", longitude: "41" }, { lat: null, lon: null }],
  ["coordinates in Guam", { latitude: "13.4", longitude: "144.7" }, { lat: 13.4, lon: 144.7 }],
  ["an unknown time zone", { time_zone: "Mountain" }, { timeZone: null }],
  ["an http preview", { preview_image_url: "http://cdn.example/a.jpg" }, { previewUrl: null }],
])("handles %s", async (_name, fields, expected) => {
  expect(await convertRecord(fields)).toMatchObject(expected);
});

test("shortens a long description at a word boundary", async () => {
  const { summary } = await convertRecord({ description: "granite ".repeat(3000) });
  expect(summary).toBe(`${"granite ".repeat(37).trim()}…`);
});

test("requests permits by fq, with the app's User-Agent", async () => {
  const { requests } = await fetchCatalogue(buildSearchPage(buildSearchRecord()));
  expect(requests).toMatchObject([
    {
      query: { fq: "entity_type:permit", size: "500", start: "0" },
      headers: {
        "user-agent": expect.stringMatching(/^Trailmuster\//),
        accept: "application/json",
      },
    },
  ]);
});

test("reads every page", async () => {
  const records = Array.from({ length: 1100 }, (_, index) =>
    buildSearchRecord({ entity_id: `${index}` }),
  );
  const { items, requests } = await fetchCatalogue(({ start, size }) => ({
    results: records.slice(Number(start), Number(start) + Number(size)),
    total: records.length,
  }));
  expect(items).toHaveLength(1100);
  expect(requests.map(request => request.query.start)).toEqual(["0", "500", "1000"]);
});

test.each([
  ["a repeated record", buildSearchRecord()],
  ["a campground", buildSearchRecord({ entity_id: "2", entity_type: "campground" })],
  ["a test permit", buildSearchRecord({ entity_id: "2", name: "Fake Permit" })],
  ["a record without a name", buildSearchRecord({ entity_id: "2", name: undefined })],
  ["null", null],
])("skips %s and keeps the rest", async (_name, record) => {
  const { items } = await fetchCatalogue(buildSearchPage(record, buildSearchRecord()));
  expect(items.map(item => item.id)).toEqual(["FAC-100-100"]);
});

test.each([
  ["an HTML page", "<html>Recreation</html>"],
  ["another envelope", { payload: [] }],
  ["an empty catalogue", { total: 0 }],
  ["only invalid records", buildSearchPage({ id: "100_permit" })],
  ["only campgrounds", buildSearchPage(buildSearchRecord({ entity_type: "campground" }))],
  ["an unfiltered total", { results: [buildSearchRecord()], total: 120_000 }],
  [
    "a missing page",
    ({ start }) => ({ results: start === "0" ? [buildSearchRecord()] : [], total: 2 }),
  ],
  ["status 503", 503],
])("rejects %s", async (_name, response) => {
  await expect(fetchCatalogue(response)).rejects.toThrow(PermitSourceError);
});

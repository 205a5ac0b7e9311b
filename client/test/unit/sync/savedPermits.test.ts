import { expect, test } from "vitest";
import { mergePermit, prunePermits } from "@/sync/permits/savedPermits";
import { buildList } from "../support/savedTrips";

const SUMMARY = { id: "a", windows: [], windowsFetchedAt: "2027-01-01T00:00:00.000Z" };
const NEWER_WINDOWS = {
  windows: [{ opensAt: "2027-02-01" }],
  windowsFetchedAt: "2027-01-02T00:00:00.000Z",
};

test("a search result updates the windows of a saved detail and keeps its other fields", () => {
  const detail = { ...SUMMARY, lotteryRules: "One application per group" };

  expect(mergePermit(detail, { ...SUMMARY, ...NEWER_WINDOWS })).toEqual({
    ...detail,
    ...NEWER_WINDOWS,
  });
});

test.each([
  ["older", SUMMARY],
  ["unknown", { ...SUMMARY, windows: null, windowsFetchedAt: null }],
])("%s windows do not replace the saved ones", (_name, incoming) => {
  expect(mergePermit({ ...SUMMARY, ...NEWER_WINDOWS }, incoming)).toMatchObject(NEWER_WINDOWS);
});

test("1,000 search results evict neither a pinned nor a viewed permit", () => {
  const searched = buildList(1000, index => ({ id: `searched${index}` }));
  const viewed = { id: "viewed", lotteryRules: "" };
  const pinned = { id: "pinned" };

  expect(prunePermits([...searched, viewed, pinned], new Set(["pinned"]))).toEqual([
    pinned,
    viewed,
    ...searched.slice(0, 200),
  ]);
});

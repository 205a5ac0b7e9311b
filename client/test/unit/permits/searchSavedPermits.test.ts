import { expect, test } from "vitest";
import { searchSavedPermits } from "@/screens/permits/search/searchSavedPermits";
import { buildPermit, buildWindow } from "./permitRecords";

const NOW_MS = Date.parse("2027-02-15T00:00:00Z");
const OPEN_WINDOW = buildWindow("2027-02-01T00:00:00Z", "2027-03-01T00:00:00Z");
const PERMITS = [
  buildPermit("1", { name: "Mt. Whitney", facilityName: "Inyo National Forest", state: "CA" }),
  buildPermit("2", { name: "White Rim", state: "UT", windows: [OPEN_WINDOW] }),
  buildPermit("3", { name: "Haleakalā", state: "HI" }),
];

function searchNames(q: string, state = "") {
  const savedPermits = new Map(PERMITS.map(permit => [permit.id, permit]));
  return searchSavedPermits(savedPermits, { q, state }, NOW_MS).map(permit => permit.name);
}

test.each([
  ["Mount Whitney", "Mt. Whitney"],
  ["inyo nf permits", "Mt. Whitney"],
  ["utah", "White Rim"],
  ["haleakala", "Haleakalā"],
  ["halekala", "Haleakalā"],
  ["https://www.recreation.gov/permits/3", "Haleakalā"],
])("%j finds %s", (q, expectedName) => {
  expect(searchNames(q)).toEqual([expectedName]);
});

test("an empty query lists open lotteries first and the rest by name", () => {
  expect(searchNames("")).toEqual(["White Rim", "Haleakalā", "Mt. Whitney"]);
});

test("the state filter narrows the matches", () => {
  expect(searchNames("whit", "CA")).toEqual(["Mt. Whitney"]);
});

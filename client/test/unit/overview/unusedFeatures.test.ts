import { expect, test } from "vitest";
import { listUnusedFeatures } from "@/screens/overview/unusedFeatures";
import { buildSources, PERMITS, TENTATIVE } from "./overviewRecords";

test("a new trip offers its organizer every feature", () => {
  expect(listUnusedFeatures(buildSources(), "2027-06-01")).toEqual([
    "permit",
    "files",
    "safety",
    "datePoll",
    "location",
    "notes",
  ]);
});

test("a member is not offered what only the organizer can edit", () => {
  const sources = buildSources({ actor: { role: "member" } });
  expect(listUnusedFeatures(sources, "2027-06-01")).toEqual([
    "permit",
    "files",
    "safety",
    "datePoll",
  ]);
});

test("a feature in use is not offered", () => {
  const trip = { ...TENTATIVE, locationText: "Boundary Creek", notes: "Meet at six." };
  const sources = buildSources({ trip, permits: PERMITS, files: [{}], safety: [{}] });
  expect(listUnusedFeatures(sources, "2027-06-01")).toEqual([]);
});

test("an ended trip is offered no date poll and no plan for home", () => {
  expect(listUnusedFeatures(buildSources(), "2027-07-12")).toEqual([
    "permit",
    "files",
    "location",
    "notes",
  ]);
});

import { describe, expect, test } from "vitest";
import { buildFormValues, buildTripPatch, tripFormSchema } from "@/screens/trips/editor/tripForm";

const TRIP = {
  id: "trip",
  name: "Granite Basin",
  type: "backpacking",
  startDate: "2027-08-12",
  endDate: "2027-08-16",
  datesTentative: false,
  locationText: "North trailhead",
  lat: 47.52781234,
  lon: -120.8207,
  notes: "",
} as const;

function parseForm(edits: object) {
  return tripFormSchema.safeParse({ ...buildFormValues(TRIP), ...edits });
}

function getPatch(edits: object) {
  return buildTripPatch(TRIP, parseForm(edits).data);
}

describe("the patch", () => {
  test("is empty for an unedited form, although the pin's text is rounded", () => {
    expect(getPatch({})).toEqual({});
  });

  test("holds only the edited fields", () => {
    expect(getPatch({ notes: "Bring a map" })).toEqual({ notes: "Bring a map" });
  });

  test("ignores added whitespace", () => {
    expect(getPatch({ name: " Granite Basin " })).toEqual({});
  });

  test("holds both coordinates when one changes", () => {
    expect(getPatch({ pinText: "48, -120.8207" })).toEqual({ lat: 48, lon: -120.8207 });
  });

  test("removes the pin when its text is cleared", () => {
    expect(getPatch({ pinText: "" })).toEqual({ lat: null, lon: null });
  });
});

test("the form reports every invalid field at once", () => {
  const { error } = parseForm({ name: "", endDate: "2027-08-11", pinText: "the lake" });
  expect(error?.issues.map(issue => issue.path[0]).sort()).toEqual(["endDate", "name", "pinText"]);
});

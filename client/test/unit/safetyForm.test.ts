import { buildBlankSafety } from "@trailmuster/contract/safetyRules";
import { expect, test } from "vitest";
import {
  buildFormValues,
  buildSafetyFields,
  safetyFormSchema,
} from "@/screens/tripSheet/safetyForm";

// The clocks go back in the night after this day.
const TRIP = { endDate: "2027-11-06" };
const NOW = "2027-10-01T00:00:00.000Z";
const BLANK = buildBlankSafety("trip");
const DEFAULT_VALUES = buildFormValues(TRIP, BLANK, "America/Denver");
const DEFAULT_FIELDS = buildSafetyFields(TRIP, BLANK, safetyFormSchema.parse(DEFAULT_VALUES), NOW);

test("the defaults are 3 PM on the last day and the next noon, across a clock change", () => {
  expect(DEFAULT_FIELDS).toMatchObject({
    dueOutAt: "2027-11-06T21:00:00.000Z",
    callForHelpAt: "2027-11-07T19:00:00.000Z",
  });
});

test("an edit of one text, on a device in another zone, sends nothing else", () => {
  const saved = { ...BLANK, ...DEFAULT_FIELDS };
  const values = { ...buildFormValues(TRIP, saved, "Pacific/Auckland"), whoToCall: "The ranger" };

  expect(buildSafetyFields(TRIP, saved, safetyFormSchema.parse(values), NOW)).toEqual({
    whoToCall: "The ranger",
    seen: { whoToCall: "" },
  });
});

test("a call for help before the crew is due out is an error of that field", () => {
  const values = { ...DEFAULT_VALUES, callForHelp: { date: TRIP.endDate, time: "14:00" } };

  expect(safetyFormSchema.safeParse(values).error?.issues).toMatchObject([
    { path: ["callForHelp", "time"] },
  ]);
});

test("a typed time keeps its minutes", () => {
  const values = { ...DEFAULT_VALUES, dueOut: { date: TRIP.endDate, time: "4:30pm" } };

  expect(safetyFormSchema.parse(values).dueOut.time).toBe("16:30");
});

test("a time without AM or PM is an error of that field", () => {
  const values = { ...DEFAULT_VALUES, dueOut: { date: TRIP.endDate, time: "5" } };

  expect(safetyFormSchema.safeParse(values).error?.issues).toMatchObject([
    { path: ["dueOut", "time"], message: "Add AM or PM to 5:00." },
  ]);
});

import { getLocalDate } from "@trailmuster/contract/dates";
import { Platform } from "react-native";
import { openEventDialog } from "@/services/device/calendar";
import { calendar, resetCalendar } from "./support/fakeCalendar";

jest.mock("expo-calendar/legacy", () => require("./support/fakeCalendar").calendarModule);

const EVENT = {
  title: "Granite Basin",
  startDate: "2099-08-01",
  endDate: "2099-08-04",
  location: "",
  notes: "",
};

function getUtcDate(epochMs: number) {
  return new Date(epochMs).toISOString().slice(0, 10);
}

/** Returns the first and last day of the presented event, whose end is exclusive. */
function getPresentedDays(getDate: (epochMs: number) => string) {
  const [{ startDate, endDate }] = calendar.presentedEvents;
  return [getDate(startDate.getTime()), getDate(endDate.getTime() - 1)];
}

beforeEach(resetCalendar);
afterEach(() => jest.restoreAllMocks());

describe.each(["2099-08-01", "2099-08-04"])("an event that ends on %s", endDate => {
  test("covers exactly its days in local time", async () => {
    await openEventDialog({ ...EVENT, endDate });
    expect(getPresentedDays(getLocalDate)).toEqual([EVENT.startDate, endDate]);
  });

  if (Platform.OS === "android") {
    test("covers exactly its days in UTC", async () => {
      await openEventDialog({ ...EVENT, endDate });
      expect(getPresentedDays(getUtcDate)).toEqual([EVENT.startDate, endDate]);
    });
  }
});

test("only iOS reports that the event was saved", async () => {
  expect(await openEventDialog(EVENT)).toBe(Platform.OS === "ios" ? "saved" : "closed");
});

test("a cancelled dialog is not reported as saved", async () => {
  calendar.dialogAction = "canceled";
  expect(await openEventDialog(EVENT)).toBe("closed");
});

if (Platform.OS === "ios") {
  test.each([
    ["16.4", 1],
    ["17.0", 0],
  ])("iOS %s opens the dialog after %i permission prompts", async (version, promptCount) => {
    jest.spyOn(Platform, "Version", "get").mockReturnValue(version);
    expect(await openEventDialog(EVENT)).toBe("saved");
    expect(calendar.promptCount).toBe(promptCount);
  });

  test("iOS 16 reports a denied permission", async () => {
    jest.spyOn(Platform, "Version", "get").mockReturnValue("16.4");
    calendar.grantsPermission = false;
    expect(await openEventDialog(EVENT)).toBe("denied");
  });
}

// Stands in for expo-calendar/legacy, after CalendarModule.swift and CreateEventContract.kt.
import { Platform } from "react-native";

function createState() {
  return {
    isInstalled: true,
    hasPermission: false,
    /** What the user chooses in the permission prompt, and in the dialog. */
    grantsPermission: true,
    dialogAction: "saved",
    promptCount: 0,
    presentedEvents: [],
  };
}

export const calendar = createState();

export function resetCalendar() {
  Object.assign(calendar, createState());
}

export const calendarModule = {
  CalendarDialogResultActions: { saved: "saved" },
  async requestCalendarPermissionsAsync() {
    calendar.promptCount += 1;
    calendar.hasPermission = calendar.grantsPermission;
    return { granted: calendar.hasPermission };
  },
  async createEventInCalendarAsync(event) {
    if (!calendar.isInstalled) throw new Error("No Activity found to handle Intent");
    const needsPermission = Platform.OS === "ios" && Number.parseFloat(Platform.Version) < 17;
    if (needsPermission && !calendar.hasPermission)
      throw new Error("CALENDAR permission is required");
    calendar.presentedEvents.push(event);
    return { action: Platform.OS === "ios" ? calendar.dialogAction : "done" };
  },
};

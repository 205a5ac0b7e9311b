import type { CalendarEvent } from "@trailmuster/contract/calendarEvent";
import { max } from "date-fns/max";
import { min } from "date-fns/min";
import { parseISO } from "date-fns/parseISO";
// The main entry's `addEventWithForm` needs a calendar permission, and Expo Go lacks it.
import {
  CalendarDialogResultActions,
  createEventInCalendarAsync,
  requestCalendarPermissionsAsync,
} from "expo-calendar/legacy";
import { Platform } from "react-native";

const FIRST_IOS_VERSION_WITHOUT_PERMISSION = 17;

/** Android does not report whether the user saved, so its result is always `closed`. */
type EventDialogResult = "saved" | "closed" | "denied";

function getEventInterval({ startDate, endDate }: CalendarEvent): {
  startDate: Date;
  endDate: Date;
} {
  if (Platform.OS === "ios") {
    return { startDate: parseISO(startDate), endDate: parseISO(`${endDate}T23:59:59`) };
  }
  // Android's calendar apps read an all-day interval in either UTC or local time, with an
  // exclusive end. The intersection of the two intervals has the same dates in both.
  return {
    startDate: max([parseISO(`${startDate}T00:00`), parseISO(`${startDate}T00:00Z`)]),
    endDate: min([parseISO(`${endDate}T24:00`), parseISO(`${endDate}T24:00Z`)]),
  };
}

/** Opens the system's add-event dialog. Rejects if the device has no calendar app. */
export async function openEventDialog(event: CalendarEvent): Promise<EventDialogResult> {
  const needsPermission =
    Platform.OS === "ios" &&
    Number.parseInt(Platform.Version, 10) < FIRST_IOS_VERSION_WITHOUT_PERMISSION;
  if (needsPermission && !(await requestCalendarPermissionsAsync()).granted) return "denied";
  const { action } = await createEventInCalendarAsync({
    ...event,
    ...getEventInterval(event),
    allDay: true,
  });
  return action === CalendarDialogResultActions.saved ? "saved" : "closed";
}

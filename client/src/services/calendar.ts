import * as z from "zod";
import type { ApiClient } from "./api";

// Rejects a captive portal's page, which also arrives as text with status 200.
const calendarSchema = z.string().startsWith("BEGIN:VCALENDAR");

export function fetchTripCalendar(api: ApiClient, tripId: string): Promise<string> {
  return api.request({
    url: `/trips/${tripId}/calendar.ics`,
    responseType: "text",
    schema: calendarSchema,
  });
}

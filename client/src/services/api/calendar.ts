import * as z from "zod";
import type { ApiClient } from "./client";

export function fetchTripCalendar(api: ApiClient, tripId: string): Promise<string> {
  return api.request({
    url: `/trips/${tripId}/calendar.ics`,
    responseType: "text",
    schema: z.string(),
  });
}

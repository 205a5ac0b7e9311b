import * as z from "zod";
import { formatDateRange } from "../dates";
import { defineAction } from "./definition";

const datesSchema = z.object({
  startDate: z.string(),
  endDate: z.string(),
  datesTentative: z.boolean().default(false),
});
const placeSchema = z.object({
  locationText: z.string(),
  lat: z.number().nullable(),
  lon: z.number().nullable(),
});

export const tripActions = [
  defineAction({
    type: "trip.rescheduled",
    fields: { before: datesSchema, after: datesSchema },
    describe({ after }, { actorName, nowMs }) {
      const range = formatDateRange(after.startDate, after.endDate, nowMs);
      return `${actorName} set the dates to ${after.datesTentative ? `sometime ${range}` : range}`;
    },
    listAffectedIds: () => [],
    isQuietLine: true,
  }),

  defineAction({
    type: "trip.relocated",
    fields: { before: placeSchema, after: placeSchema },
    describe({ before, after }, { actorName }) {
      if (after.locationText === before.locationText) {
        return `${actorName} ${after.lat === null ? "removed" : "set"} the pin`;
      }
      if (after.locationText === "") return `${actorName} removed the location`;
      return `${actorName} set the location to ${after.locationText}`;
    },
    listAffectedIds: () => [],
    isQuietLine: true,
  }),
];

import { randomUUID } from "node:crypto";
import { newTripSchema } from "@trailmuster/contract/trips";
import { TRIP_FIELDS } from "@trailmuster/server/test/support/crew";
import { pickItem } from "../support/actionInput";

export const changeActions = [
  {
    type: "trip.create",
    build: ({ text }) => ({
      tripId: randomUUID(),
      fields: newTripSchema.parse({ ...TRIP_FIELDS, name: text }),
    }),
  },
  {
    type: "trip.edit",
    build: ({ text, choice }) => ({
      patch: { [pickItem(["locationText", "notes"], choice)]: text },
    }),
  },
];

export const onlineActions = [
  {
    weight: 3,
    run: (api, { view }) => api.request({ method: "DELETE", url: `/trips/${view.trip.id}` }),
  },
];

import { type Router, tripParamsSchema } from "../core/router";
import { getTripCalendar } from "./service";

export const calendarRouter: Router = async (app, { context }) => {
  app.get(
    "/trips/:tripId/calendar.ics",
    { schema: { params: tripParamsSchema } },
    async ({ caller, params }, reply) => {
      const calendar = await getTripCalendar(context, caller, params.tripId);
      return reply
        .type("text/calendar; charset=utf-8")
        .header("content-disposition", 'attachment; filename="trip.ics"')
        .send(calendar);
    },
  );
};

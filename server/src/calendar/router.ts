import { type Router, tripParamsSchema } from "../core/router";
import { getTripDetail } from "../trips/service";
import { buildTripCalendar } from "./tripCalendar";

export const calendarRouter: Router = async (app, { context }) => {
  app.get(
    "/trips/:tripId/calendar.ics",
    { schema: { params: tripParamsSchema } },
    async ({ caller, params }, reply) => {
      const trip = await getTripDetail(context, caller, params.tripId);
      return reply
        .type("text/calendar; charset=utf-8")
        .header("content-disposition", 'attachment; filename="trip.ics"')
        .send(buildTripCalendar(trip, trip.permits, context.clock.now()));
    },
  );
};

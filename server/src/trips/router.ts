import { newTripSchema, tripPatchSchema } from "@trailmuster/contract/trips";
import { type Router, tripParamsSchema } from "../core/router";
import { sendStamped } from "../tripCore/reply";
import { createTrip } from "./creation";
import { editTrip, getTripDetail, listTrips } from "./service";

export const tripsRouter: Router = async (app, { context }) => {
  app.get("/trips", async ({ caller }) => ({ items: await listTrips(context, caller) }));

  app.post("/trips", { schema: { body: newTripSchema } }, async ({ caller, body }, reply) => {
    const trip = await createTrip(context, caller, body);
    return sendStamped(reply, 201, { result: trip, stamp: trip.stamp });
  });

  app.get("/trips/:tripId", { schema: { params: tripParamsSchema } }, ({ caller, params }) =>
    getTripDetail(context, caller, params.tripId),
  );

  app.patch(
    "/trips/:tripId",
    { schema: { params: tripParamsSchema, body: tripPatchSchema } },
    async ({ caller, params, body }, reply) =>
      sendStamped(reply, 200, await editTrip(context, caller, params.tripId, body)),
  );
};

import { lotteryEntryFieldsSchema } from "@trailmuster/contract/lotteryEntries";
import { type Router, tripParamsSchema, tripPermitParamsSchema } from "../../core/router";
import { sendStamped } from "../../tripCore/reply";
import { deleteEntry, listEntries, saveEntry } from "./service";

export const lotteryEntriesRouter: Router = async (app, { context }) => {
  app.get(
    "/trips/:tripId/entries",
    { schema: { params: tripParamsSchema } },
    async ({ caller, params }) => ({ items: await listEntries(context, caller, params.tripId) }),
  );

  app.put(
    "/trips/:tripId/permits/:permitId/entry",
    { schema: { params: tripPermitParamsSchema, body: lotteryEntryFieldsSchema } },
    async ({ caller, params: { tripId, permitId }, body }, reply) =>
      sendStamped(reply, 200, await saveEntry(context, caller, tripId, permitId, body)),
  );

  app.delete(
    "/trips/:tripId/permits/:permitId/entry",
    { schema: { params: tripPermitParamsSchema } },
    async ({ caller, params: { tripId, permitId } }, reply) =>
      sendStamped(reply, 204, await deleteEntry(context, caller, tripId, permitId)),
  );
};

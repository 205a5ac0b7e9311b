import { lotteryEntryFieldsSchema } from "@trailmuster/contract/lotteryEntries";
import { type Router, tripParamsSchema, tripPermitParamsSchema } from "../../core/router";
import { createWriteRunner, sendStamped } from "../../tripCore/reply";
import { deleteEntry, listEntries, saveEntry } from "./service";

export const lotteryEntriesRouter: Router = async (app, { context }) => {
  const runWrite = createWriteRunner(context);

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
    ({ params }, reply) =>
      runWrite(reply, params.tripId, write => deleteEntry(write, params.permitId)),
  );
};

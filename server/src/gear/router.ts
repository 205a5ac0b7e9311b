import {
  gearBatchClaimSchema,
  gearBatchDeletionSchema,
  gearClaimSchema,
  gearPatchSchema,
  gearUnclaimSchema,
  newGearBatchSchema,
  newGearItemSchema,
} from "@trailmuster/contract/gear";
import { COUNT_LIMITS } from "@trailmuster/contract/limits";
import { idSchema } from "@trailmuster/contract/primitives";
import { type Router, tripParamsSchema } from "../core/router";
import { createWriteRunner, sendStamped } from "../tripCore/reply";
import { addGearItems } from "./additionService";
import { claimGearItem, claimGearItems, unclaimGearItem } from "./claimService";
import { deleteGearItem, deleteGearItems, editGearItem, listGear } from "./service";

// Fits an item whose 1,120 characters of text each take 6 bytes of JSON.
const MAX_ITEM_BYTES = 7 * 1024;
const BATCH_BODY_LIMIT = COUNT_LIMITS.gearListRows * MAX_ITEM_BYTES;
const BATCH_CLAIM_BODY_LIMIT = COUNT_LIMITS.gearItemsPerTrip * 256;
// The app also adds and deletes a single item through the batch routes.
const BATCH_CONFIG = { concurrency: 1, cheapBodyBytes: 1024 };

const itemParamsSchema = tripParamsSchema.extend({ itemId: idSchema });

export const gearRouter: Router = async (app, { context }) => {
  const runWrite = createWriteRunner(context);

  app.get(
    "/trips/:tripId/gear",
    { config: { concurrency: 3 }, schema: { params: tripParamsSchema } },
    async ({ caller, params }) => ({
      items: await listGear(context, caller, params.tripId),
    }),
  );

  app.post(
    "/trips/:tripId/gear",
    { schema: { params: tripParamsSchema, body: newGearItemSchema } },
    async ({ caller, params, body }, reply) => {
      const { result, stamp } = await addGearItems(context, caller, params.tripId, {
        items: [body],
      });
      return sendStamped(reply, 201, { result: result[0], stamp });
    },
  );

  app.post(
    "/trips/:tripId/gear/batch",
    {
      config: BATCH_CONFIG,
      bodyLimit: BATCH_BODY_LIMIT,
      schema: { params: tripParamsSchema, body: newGearBatchSchema },
    },
    async ({ caller, params, body }, reply) => {
      const { result, stamp } = await addGearItems(context, caller, params.tripId, body);
      return sendStamped(reply, 201, { result: { items: result }, stamp });
    },
  );

  app.post(
    "/trips/:tripId/gear/batch-claim",
    {
      config: BATCH_CONFIG,
      bodyLimit: BATCH_CLAIM_BODY_LIMIT,
      schema: { params: tripParamsSchema, body: gearBatchClaimSchema },
    },
    ({ params, body }, reply) =>
      runWrite(reply, params.tripId, write => claimGearItems(write, body)),
  );

  app.post(
    "/trips/:tripId/gear/batch-delete",
    {
      config: BATCH_CONFIG,
      bodyLimit: BATCH_BODY_LIMIT,
      schema: { params: tripParamsSchema, body: gearBatchDeletionSchema },
    },
    ({ params, body }, reply) =>
      runWrite(reply, params.tripId, write => deleteGearItems(write, body)),
  );

  app.patch(
    "/trips/:tripId/gear/:itemId",
    { schema: { params: itemParamsSchema, body: gearPatchSchema } },
    async ({ caller, params: { tripId, itemId }, body }, reply) =>
      sendStamped(reply, 200, await editGearItem(context, caller, tripId, itemId, body)),
  );

  app.delete(
    "/trips/:tripId/gear/:itemId",
    { schema: { params: itemParamsSchema } },
    ({ params }, reply) =>
      runWrite(reply, params.tripId, write => deleteGearItem(write, params.itemId)),
  );

  app.post(
    "/trips/:tripId/gear/:itemId/claim",
    { schema: { params: itemParamsSchema, body: gearClaimSchema } },
    async ({ caller, params: { tripId, itemId }, body }, reply) =>
      sendStamped(reply, 200, await claimGearItem(context, caller, tripId, itemId, body)),
  );

  app.delete(
    "/trips/:tripId/gear/:itemId/claim",
    { schema: { params: itemParamsSchema, querystring: gearUnclaimSchema } },
    async ({ caller, params: { tripId, itemId }, query }, reply) =>
      sendStamped(reply, 200, await unclaimGearItem(context, caller, tripId, itemId, query)),
  );
};

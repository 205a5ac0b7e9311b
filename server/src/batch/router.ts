import { BATCH_PATH, batchSchema } from "@trailmuster/contract/batch";
import type { Router } from "../core/router";
import { runBatch } from "./service";

export const batchRouter: Router = async (app, { context }) => {
  app.post(BATCH_PATH, { schema: { body: batchSchema } }, async request => ({
    answers: await runBatch(context, request, request.body.requests),
  }));
};

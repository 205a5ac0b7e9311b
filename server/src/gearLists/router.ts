import { MINUTE_MS } from "@trailmuster/contract/durations";
import { GEAR_LIST_SIZE_MESSAGE, gearListQuerySchema } from "@trailmuster/contract/gearLists";
import { BYTE_LIMITS } from "@trailmuster/contract/limits";
import { setBodyLimitMessage } from "../core/errors";
import { consumeLimit, type RateLimit } from "../core/rateLimit";
import type { Router } from "../core/router";
import { PreviewBudget } from "./previewBudget";
import { PreviewPool } from "./previewPool";

const PREVIEWS_PER_USER: RateLimit = {
  name: "gear_list_previews_per_user",
  maxCount: 60,
  windowMs: 10 * MINUTE_MS,
  message: "You have opened a lot of lists.",
};

export const gearListsRouter: Router = async (app, { context }) => {
  const budget = new PreviewBudget();
  const pool = new PreviewPool();
  app.addHook("onClose", () => pool.close());

  app.removeAllContentTypeParsers();
  app.addContentTypeParser("*", { parseAs: "buffer" }, (_request, body, done) => done(null, body));
  setBodyLimitMessage(app, GEAR_LIST_SIZE_MESSAGE);

  app.post(
    "/gear-lists/preview",
    { bodyLimit: BYTE_LIMITS.gearListFile, schema: { querystring: gearListQuerySchema } },
    async ({ caller, body, query }) => {
      const bytes = Buffer.isBuffer(body) ? body : Buffer.of();
      const releaseBudget = budget.reserveFor(caller.userId, bytes);
      try {
        await consumeLimit(context, PREVIEWS_PER_USER, caller.userId);
        return await pool.previewFile(bytes, query);
      } finally {
        releaseBudget();
      }
    },
  );
};

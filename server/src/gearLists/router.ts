import { createLimitError } from "@trailmuster/contract/errors";
import { GEAR_LIST_SIZE_MESSAGE, gearListQuerySchema } from "@trailmuster/contract/gearLists";
import { BYTE_LIMITS } from "@trailmuster/contract/limits";
import { errorCodes } from "fastify";
import type { Router } from "../core/router";
import { previewGearList } from "./service";

export const gearListsRouter: Router = async app => {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser("*", { parseAs: "buffer" }, (_request, body, done) => done(null, body));
  app.setErrorHandler(error => {
    const isTooLarge = error instanceof errorCodes.FST_ERR_CTP_BODY_TOO_LARGE;
    throw isTooLarge ? createLimitError(GEAR_LIST_SIZE_MESSAGE) : error;
  });

  app.post(
    "/gear-lists/preview",
    { bodyLimit: BYTE_LIMITS.gearListFile, schema: { querystring: gearListQuerySchema } },
    async ({ body, query }) =>
      previewGearList(Buffer.isBuffer(body) ? body : Buffer.of(), query.unit),
  );
};

import {
  FILE_SIZE_MESSAGE,
  filePatchSchema,
  fileRangeSchema,
  fileUploadQuerySchema,
} from "@trailmuster/contract/files";
import { getDownloadName } from "@trailmuster/contract/fileTypes";
import { BYTE_LIMITS } from "@trailmuster/contract/limits";
import { idSchema } from "@trailmuster/contract/primitives";
import { create as createContentDisposition } from "content-disposition";
import * as z from "zod";
import { setBodyLimitMessage } from "../core/errors";
import { type Router, tripParamsSchema } from "../core/router";
import { createWriteRunner, sendStamped } from "../tripCore/reply";
import { openDownload } from "./download";
import { deleteFile, setPermitMark, uploadFile } from "./service";

const FILE_PATH = "/trips/:tripId/files/:fileId";
const BYTES_TYPE = "application/octet-stream";

const fileParamsSchema = tripParamsSchema.extend({ fileId: idSchema });
const bytesSchema = z.instanceof(Buffer, { error: `Send the file's bytes as ${BYTES_TYPE}.` });

export const filesRouter: Router = async (app, { context }) => {
  const runWrite = createWriteRunner(context);

  app.addContentTypeParser(BYTES_TYPE, { parseAs: "buffer" }, (_request, bytes, done) =>
    done(null, bytes),
  );
  setBodyLimitMessage(app, FILE_SIZE_MESSAGE);

  app.put(
    FILE_PATH,
    {
      config: { concurrency: 2 },
      bodyLimit: BYTE_LIMITS.file,
      schema: { params: fileParamsSchema, querystring: fileUploadQuerySchema, body: bytesSchema },
    },
    async ({ caller, params, query: { name }, body: bytes }, reply) =>
      sendStamped(reply, 204, await uploadFile(context, caller, params, { name, bytes })),
  );

  app.get(
    FILE_PATH,
    {
      config: { concurrency: 2 },
      schema: { params: fileParamsSchema, querystring: fileRangeSchema },
    },
    async ({ caller, params, query, headers }, reply) => {
      const { file, byteCount, stream } = await openDownload(context, caller, params, query);
      // @fastify/compress skips a request that has this header. Only GPX is not compressed already.
      if (file.type !== "gpx") headers["x-no-compression"] = "1";
      reply.type(BYTES_TYPE).headers({
        "content-length": byteCount,
        "content-disposition": createContentDisposition(getDownloadName(file)),
        "content-security-policy": "default-src 'none'; frame-ancestors 'none'; sandbox",
      });
      return stream;
    },
  );

  app.patch(
    FILE_PATH,
    { schema: { params: fileParamsSchema, body: filePatchSchema } },
    ({ params, body }, reply) =>
      runWrite(reply, params.tripId, write => setPermitMark(write, params.fileId, body.isPermit)),
  );

  app.delete(FILE_PATH, { schema: { params: fileParamsSchema } }, ({ params }, reply) =>
    runWrite(reply, params.tripId, write => deleteFile(write, params.fileId)),
  );
};

import { constants } from "node:zlib";
import compress from "@fastify/compress";
import type { FastifyInstance } from "fastify";

/** A route's `compress` option, for a reply of bounded size that a slow link waits for. */
export const STRONG_COMPRESSION = {
  zlibOptions: { level: constants.Z_BEST_COMPRESSION },
  brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 5 } },
};

/** Compresses the replies of the routes that are added to `app` afterwards. */
export async function compressReplies(app: FastifyInstance): Promise<void> {
  await app.register(compress, { encodings: ["br", "gzip"], globalDecompression: false });
}

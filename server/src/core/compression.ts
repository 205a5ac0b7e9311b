import compress from "@fastify/compress";
import type { FastifyInstance } from "fastify";

/** Compresses the replies of the routes that are added to `app` afterwards. */
export async function compressReplies(app: FastifyInstance): Promise<void> {
  await app.register(compress, { encodings: ["br", "gzip"], globalDecompression: false });
}

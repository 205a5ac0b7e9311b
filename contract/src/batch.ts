import * as z from "zod";
import { errorBodySchema } from "./errors";
import { stampSchema } from "./primitives";

export const BATCH_PATH = "/batch";
export const MAX_BATCH_REQUESTS = 25;

const batchRequestSchema = z.object({
  method: z.enum(["POST", "PUT", "PATCH", "DELETE"], "A batch holds only writes."),
  url: z.string().regex(/^\/\w[\x21-\x7e]*$/, "url must be a path."),
  /** The request's Idempotency-Key. */
  key: z.string().optional(),
  body: z.unknown().optional(),
});
export type BatchRequest = z.infer<typeof batchRequestSchema>;

export const batchSchema = z.object({
  requests: z
    .array(batchRequestSchema)
    .min(1, "A batch needs a request.")
    .max(MAX_BATCH_REQUESTS, `A batch holds at most ${MAX_BATCH_REQUESTS} requests.`),
});

const batchAnswerSchema = z.union([
  errorBodySchema.extend({ status: z.int(), retryAfterSeconds: z.number().optional() }),
  /** `stamp` is 0 unless the request changed a trip. */
  z.object({ status: z.int(), stamp: stampSchema }),
]);
export type BatchAnswer = z.infer<typeof batchAnswerSchema>;

/** `answers` is in the order of the requests. Those without an answer were not run. */
export const batchResultSchema = z.object({ answers: z.array(batchAnswerSchema).min(1) });

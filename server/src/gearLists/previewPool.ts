import { fileURLToPath } from "node:url";
import { ApiError, createLimitError, errorBodySchema } from "@trailmuster/contract/errors";
import type { GearListOptions, GearListPreview } from "@trailmuster/contract/gearLists";
import workerpool from "workerpool";
import * as z from "zod";

const WORKER_PATH = fileURLToPath(new URL("./gearListWorker.js", import.meta.url));
const WORKER_COUNT = 2;
// The readers bound their own input. These two limits stop a file that defeats those bounds.
const WORKER_HEAP_LIMITS = { maxOldGenerationSizeMb: 128, maxYoungGenerationSizeMb: 16 };
const PARSE_TIMEOUT_MS = 10_000;

/** An error keeps its properties across threads, but not its class. */
const apiErrorSchema = errorBodySchema.extend({ status: z.int() });
const exhaustionSchema = z.union([
  z.object({ name: z.literal("TimeoutError") }),
  z.object({ cause: z.object({ code: z.literal("ERR_WORKER_OUT_OF_MEMORY") }) }),
]);

function restoreError(error: unknown): unknown {
  const { data: refusal } = apiErrorSchema.safeParse(error);
  if (refusal) return new ApiError(refusal.status, refusal.code, refusal.message);
  return exhaustionSchema.safeParse(error).success
    ? createLimitError("This file is too complex to read. Paste its rows instead.")
    : error;
}

/** Parses lists off the event loop. A thread starts when it is first needed. */
export class PreviewPool {
  private readonly workers = workerpool.pool(WORKER_PATH, {
    workerType: "thread",
    maxWorkers: WORKER_COUNT,
    workerThreadOpts: { resourceLimits: WORKER_HEAP_LIMITS },
  });

  async previewFile(bytes: Uint8Array, options: GearListOptions): Promise<GearListPreview> {
    try {
      // The timeout starts when the task leaves the queue.
      return await this.workers.exec("previewFile", [bytes, options]).timeout(PARSE_TIMEOUT_MS);
    } catch (error) {
      throw restoreError(error);
    }
  }

  async close(): Promise<void> {
    await this.workers.terminate();
  }
}

// In its own module, so that a start with an empty outbox builds none of the changes' schemas.
import * as z from "zod";
import { changeSchema } from "../changes";

const submissionStateSchema = z.discriminatedUnion("status", [
  /** Not sent for `holdMs`, so that the user can undo it. */
  z.object({ status: z.literal("held"), holdMs: z.number() }),
  z.object({ status: z.literal("queued") }),
  /** The server may have applied it. */
  z.object({ status: z.literal("attempted") }),
  /** Displayed until the saved trip reaches `stamp`. */
  z.object({ status: z.literal("accepted"), stamp: z.number() }),
  /** Listed until the user discards it. */
  z.object({ status: z.literal("refused"), reason: z.string() }),
]);

export const submissionSchema = z.object({
  /** Also the request's Idempotency-Key. */
  id: z.string(),
  /** Orders the outbox. It rises even if the device's clock stands still or goes back. */
  sequence: z.int(),
  createdAt: z.number(),
  change: changeSchema,
  /** Names at the time of the change, which still describe it after the records are gone. */
  labels: z.object({ tripName: z.string(), subjectName: z.string() }),
  state: submissionStateSchema,
});

import * as z from "zod";
import { stampSchema } from "./primitives";

/** How far one member has read a trip. Nobody else is sent it. */
export const readMarkSchema = z.object({
  /** Messages and quiet lines created up to this stamp have been seen. */
  stamp: stampSchema,
  /** The same for the activity that is addressed to the member. */
  activityStamp: stampSchema,
});
export type ReadMark = z.infer<typeof readMarkSchema>;

/** Body of `PUT /trips/:tripId/seen`. `activityStamp` defaults to `stamp`. */
export const readMarkInputSchema = readMarkSchema.partial({ activityStamp: true });
export type ReadMarkInput = z.infer<typeof readMarkInputSchema>;

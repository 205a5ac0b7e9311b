import * as z from "zod";
import { TEXT_LIMITS } from "./limits";
import { createTextSchema } from "./text";

/** Body of `POST /trips/:tripId/messages/:messageId/report`. */
export const messageReportSchema = z.object({
  reason: createTextSchema("Reason", TEXT_LIMITS.message).optional(),
  /** The text as the reporter saw it, in case its sender deletes it first. */
  seenText: createTextSchema("Message", TEXT_LIMITS.message).optional(),
});

export interface MessageReport extends z.infer<typeof messageReportSchema> {
  tripId: string;
  messageId: string;
}

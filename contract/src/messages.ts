import * as z from "zod";
import { TEXT_LIMITS } from "./limits";
import { idSchema, instantSchema } from "./primitives";
import { createRequiredTextSchema } from "./text";

export const messageSchema = z.object({
  id: z.string(),
  tripId: z.string(),
  senderId: z.string(),
  text: z.string(),
  /** The message's first stamp. It never changes: order, paging and unread counts use it. */
  sentAt: z.string(),
  /** The sender's clock at the time of writing. */
  writtenAt: z.string().nullable(),
  /** `queued` exists only on the device. */
  state: z.enum(["queued", "sent", "deleted"]),
});
export type Message = z.infer<typeof messageSchema>;

export const messageTextSchema = createRequiredTextSchema("Message", TEXT_LIMITS.message);

export const newMessageSchema = z.object({
  id: idSchema.optional(),
  text: messageTextSchema,
  writtenAt: instantSchema.optional(),
});
export type NewMessage = z.infer<typeof newMessageSchema>;

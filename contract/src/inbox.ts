import * as z from "zod";
import { alertSchema } from "./alerts";
import { noticeSchema } from "./notices";
import { instantSchema } from "./primitives";

export const INBOX_PATH = "/app/alerts";

/** The answer of `GET /alerts`. Both lists are newest first. */
export const inboxSchema = z.object({
  items: z.array(alertSchema),
  notices: z.array(noticeSchema).default([]),
  /** `createdAt` of the newest entry that the user has seen in the inbox, on any device. */
  seenAt: z.string().nullable().default(null),
});
export type Inbox = z.infer<typeof inboxSchema>;

/** Body of `PUT /alerts/seen`. */
export const inboxSeenSchema = z.object({ seenAt: instantSchema });

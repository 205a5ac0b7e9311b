import * as z from "zod";
import { DAY_MS, MINUTE_MS, SECOND_MS } from "./durations";

export const NEWS_DELAYS = {
  /** Collects a burst of edits, and leaves time to deliver within two minutes of its first. */
  importantMs: 100 * SECOND_MS,
  catchUpMs: 15 * MINUTE_MS,
  /** Between two catch-ups about a trip that the member has not opened. */
  catchUpPauseMs: DAY_MS,
};

export const NOTIFICATION_LEVELS = ["all", "important", "off"] as const;
export const notificationLevelSchema = z.enum(NOTIFICATION_LEVELS, "Choose all, important or off.");
export type NotificationLevel = z.infer<typeof notificationLevelSchema>;

/** Body of `PUT /trips/:tripId/notifications`. */
export const notificationLevelInputSchema = z.object({ level: notificationLevelSchema });

export const NOTICE_KINDS = [
  "important",
  "catchUp",
  "packing",
  "reminder",
  "departure",
  "invitation",
] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];

/** One piece of trip news in a user's inbox. */
export const noticeSchema = z.object({
  id: z.string(),
  /** A device displays a later release's kind as "important". */
  kind: z.enum(NOTICE_KINDS).catch("important"),
  title: z.string(),
  body: z.string(),
  /** The screen that it opens, or null if the user no longer has the trip. */
  path: z.string().nullable(),
  /** True if the trip's read mark covers everything that it reports. */
  isSeen: z.boolean(),
  createdAt: z.string(),
  /** From this time it is listed but no longer delivered. */
  expiresAt: z.string(),
});
export type Notice = z.infer<typeof noticeSchema>;

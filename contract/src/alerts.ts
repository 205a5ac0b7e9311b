import * as z from "zod";
import { createRequiredTextSchema } from "./text";

export const ALERT_KINDS = ["opens", "closing", "results", "accept"] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

const MAX_PUSH_TOKEN_LENGTH = 4096;

/** What the alert rules need to know about an alert that a user has already received. */
export const pastAlertSchema = z.object({
  permitId: z.string(),
  kind: z.enum(ALERT_KINDS),
  /** Null for kind `accept`, and in an alert stored before windows had ids. */
  windowId: z.string().nullable().default(null),
  /** The window's opening time, or else the accept-by date. */
  opensAt: z.string(),
  /** From this time the text is out of date, so the alert is listed but no longer delivered. */
  expiresAt: z.string(),
});
export type PastAlert = z.infer<typeof pastAlertSchema>;

export const alertSchema = pastAlertSchema.extend({
  id: z.string(),
  /** The trip of the entry that a `results` or `accept` alert is about. */
  tripId: z.string().nullable().default(null),
  title: z.string(),
  body: z.string(),
  createdAt: z.string(),
});
export type Alert = z.infer<typeof alertSchema>;

export const pushRegistrationSchema = z.object({
  /** Null if the device cannot receive pushes. Alerts then go by e-mail. */
  token: createRequiredTextSchema("Token", MAX_PUSH_TOKEN_LENGTH).nullable(),
});

/** A user receives at most one alert per key. A reminder's key has its deadline, which can move. */
export function getAlertKey({ permitId, kind, windowId, opensAt, expiresAt }: PastAlert): string {
  if (kind === "accept") return `${permitId}/${kind}/${expiresAt}`;
  const windowKey = `${permitId}/${kind}/${windowId ?? opensAt}`;
  return kind === "closing" ? `${windowKey}/${expiresAt}` : windowKey;
}

/** Returns the path of the screen that the alert opens: the trip's entry, or else the permit. */
export function getAlertPath({ permitId, tripId }: Pick<Alert, "permitId" | "tripId">): string {
  return tripId ? `/app/trips/${tripId}/permits/${permitId}` : `/app/permits/${permitId}`;
}

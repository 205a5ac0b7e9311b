import * as z from "zod";
import { createRequiredTextSchema } from "./text";

export const ALERT_KINDS = ["opens", "closing", "results", "accept"] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

const MAX_PUSH_TOKEN_LENGTH = 4096;

/** What the alert rules need to know about an alert that a user has already received. */
export const pastAlertSchema = z.object({
  permitId: z.string(),
  kind: z.enum(ALERT_KINDS),
  /** Identifies the lottery window. */
  opensAt: z.string(),
  /** From this time the text is out of date, so the alert is listed but no longer delivered. */
  expiresAt: z.string(),
});
export type PastAlert = z.infer<typeof pastAlertSchema>;

export const alertSchema = pastAlertSchema.extend({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  createdAt: z.string(),
});
export type Alert = z.infer<typeof alertSchema>;

export const pushRegistrationSchema = z.object({
  /** Null if the device cannot receive pushes. Alerts then go by e-mail. */
  token: createRequiredTextSchema("Token", MAX_PUSH_TOKEN_LENGTH).nullable(),
});

/** A user receives at most one alert per key. */
export function getAlertKey({ permitId, kind, opensAt }: PastAlert): string {
  return `${permitId}/${kind}/${opensAt}`;
}

import * as z from "zod";

export const ALERT_KINDS = ["opens", "closing", "results", "accept"] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

export const alertSchema = z.object({
  id: z.string(),
  permitId: z.string(),
  kind: z.enum(ALERT_KINDS),
  opensAt: z.string(),
  title: z.string(),
  body: z.string(),
  createdAt: z.string(),
});
export type Alert = z.infer<typeof alertSchema>;

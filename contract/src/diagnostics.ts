import * as z from "zod";

export const MAX_STACK_FRAMES = 30;

/** Body of `POST /crash-reports`. It has no free text: an error's message can quote user content. */
export const crashReportSchema = z.object({
  errorName: z.string().regex(/^\w{1,60}$/),
  /** Positions in the bundle, as `file:line:column`. */
  frames: z.array(z.string().regex(/^[\w.-]{1,100}:\d{1,9}:\d{1,9}$/)).max(MAX_STACK_FRAMES),
  platform: z.enum(["ios", "android", "web"]),
  appVersion: z.string().regex(/^[\w.+-]{1,30}$/),
});
export type CrashReport = z.infer<typeof crashReportSchema>;

import * as z from "zod";
import { COUNT_LIMITS } from "./limits";
import { findCurrentWindow } from "./lottery";
import { windowIdSchema } from "./lotteryEntries";
import { permitIdSchema } from "./permitId";
import { permitSchema } from "./permits";
import { instantSchema } from "./primitives";

export const watchItemSchema = z.object({
  id: z.string(),
  userId: z.string(),
  permitId: z.string(),
  notify: z.boolean(),
  /** The windows whose opening and closing are alerted; null for all of them. */
  windowIds: z.array(z.string()).nullable().default(null),
  lastNotifiedWindow: z.string().nullable(),
  createdAt: z.string(),
  permit: permitSchema,
});
export type WatchItem = z.infer<typeof watchItemSchema>;

export const newWatchSchema = z.object({
  permitId: permitIdSchema,
  /** When the user asked to watch, which can be hours before the request is sent. */
  watchedAt: instantSchema.optional(),
});
export type NewWatch = z.infer<typeof newWatchSchema>;

export const watchPatchSchema = z
  .object({
    notify: z.boolean(),
    windowIds: z
      .array(windowIdSchema)
      .min(1, "Choose at least one lottery.")
      .max(
        COUNT_LIMITS.windowsPerWatch,
        `Choose at most ${COUNT_LIMITS.windowsPerWatch} lotteries.`,
      )
      .nullable(),
  })
  .partial()
  .refine(patch => Object.keys(patch).length > 0, "Send notify or windowIds.");
export type WatchPatch = z.infer<typeof watchPatchSchema>;

/** Orders permits with an open or future window by `opensAt`, and then the rest by name. */
export function sortWatchlist<Item extends Pick<WatchItem, "permit">>(
  items: readonly Item[],
  nowMs: number,
): Item[] {
  const getSortTime = ({ permit }: Item): number => {
    const window = findCurrentWindow(permit.windows ?? [], nowMs);
    return window ? Date.parse(window.opensAt) : Number.MAX_SAFE_INTEGER;
  };
  return [...items].sort(
    (a, b) =>
      getSortTime(a) - getSortTime(b) ||
      a.permit.name.localeCompare(b.permit.name, "en") ||
      a.permit.id.localeCompare(b.permit.id, "en"),
  );
}

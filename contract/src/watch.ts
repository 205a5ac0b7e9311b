import * as z from "zod";
import { findCurrentWindow } from "./lottery";
import { permitIdSchema } from "./permitId";
import { permitSchema } from "./permits";

export const watchItemSchema = z.object({
  id: z.string(),
  userId: z.string(),
  permitId: z.string(),
  notify: z.boolean(),
  lastNotifiedWindow: z.string().nullable(),
  createdAt: z.string(),
  permit: permitSchema,
});
export type WatchItem = z.infer<typeof watchItemSchema>;

export const newWatchSchema = z.object({ permitId: permitIdSchema });
export const watchPatchSchema = z.object({ notify: z.boolean() });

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

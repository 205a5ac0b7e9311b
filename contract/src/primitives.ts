import * as z from "zod";

function isSupportedYear(isoText: string): boolean {
  return isoText >= "1900" && isoText < "3000";
}

/** Lower-cased, because PostgreSQL returns UUIDs in lower case and ids are compared as strings. */
export const idSchema = z.uuid("That id isn't valid.").toLowerCase();

/** `YYYY-MM-DD`. It stays a string everywhere, so that no time zone can shift it. */
export const calendarDateSchema = z.iso
  .date("Choose a valid date.")
  .refine(isSupportedYear, "Choose a date between 1900 and 2999.");

/** Normalized to UTC, because PostgreSQL rejects some offsets that ISO 8601 allows. */
export const instantSchema = z.iso
  .datetime({ offset: true, error: "That time isn't valid." })
  .refine(isSupportedYear, "That time isn't valid.")
  .transform(text => new Date(text).toISOString());

/** A trip's logical clock: epoch milliseconds, strictly increasing within the trip. */
export const stampSchema = z.int().nonnegative();

/** Query of a paged kind's list. */
export const pageQuerySchema = z.object({ before: idSchema.optional() });

export function createListSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodObject<{ items: z.ZodArray<Item> }> {
  return z.object({ items: z.array(itemSchema) });
}

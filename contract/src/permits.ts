import * as z from "zod";
import { TEXT_LIMITS } from "./limits";
import { lotteryWindowSchema } from "./lottery";
import { createTextSchema } from "./text";

export const permitSchema = z.object({
  id: z.string(),
  facilityId: z.string(),
  /** The park or forest. */
  facilityName: z.string(),
  name: z.string(),
  description: z.string(),
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  photoUrls: z.array(z.string()),
  state: z.string().nullable(),
  timeZone: z.string().nullable(),
  bookingUrl: z.string(),
  fetchedAt: z.string(),
  /** Null, like `windowsFetchedAt`, if the lottery feed has never been read. */
  windows: z.array(lotteryWindowSchema).nullable(),
  windowsFetchedAt: z.string().nullable(),
});
export type Permit = z.infer<typeof permitSchema>;

/** Response of `GET /permits/:permitId`. */
export const permitDetailSchema = permitSchema.extend({
  /** Credit by photo URL. */
  photoCredits: z.record(z.string(), z.string()),
  lotteryRules: z.string(),
  /** Free text from the provider. No status or alert is derived from it. */
  importantDates: z.array(z.object({ description: z.string(), dates: z.string() })),
  /** True if the provider no longer offers the permit. It stays readable by id. */
  retired: z.boolean(),
  stale: z.boolean(),
});
export type PermitDetail = z.infer<typeof permitDetailSchema>;

export const permitSearchQuerySchema = z.object({
  q: createTextSchema("Search text", TEXT_LIMITS.searchQuery).default(""),
  state: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^([A-Z]{2})?$/, "Use a two-letter state code.")
    .default(""),
});
export type PermitSearchQuery = z.infer<typeof permitSearchQuerySchema>;

export const permitSearchResultSchema = z.object({
  items: z.array(permitSchema),
  fetchedAt: z.string(),
  /** True if a refetch was due and the provider did not answer. */
  stale: z.boolean(),
});
export type PermitSearchResult = z.infer<typeof permitSearchResultSchema>;

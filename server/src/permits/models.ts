import type { LotteryWindow } from "@trailmuster/contract/lottery";
import { getBookingUrl, getFacilityId } from "@trailmuster/contract/permitId";
import type { Permit, PermitDetail } from "@trailmuster/contract/permits";
import {
  boolean,
  doublePrecision,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
} from "drizzle-orm/pg-core";
import { instant } from "../database/columns";
import type { PermitContent, PermitPhoto } from "../gateways/permitSource";

/** Rows are never deleted, so a watch or a trip's link always has its permit. */
export const permits = pgTable("permits", {
  id: text().primaryKey(),
  name: text().notNull(),
  facilityName: text().notNull(),
  summary: text().notNull(),
  lat: doublePrecision(),
  lon: doublePrecision(),
  state: text(),
  timeZone: text(),
  previewUrl: text(),
  searchText: text().notNull(),
  /** False once the permit is missing from the catalogue. */
  listed: boolean().notNull().default(true),
  fetchedAt: instant().notNull(),
  // The remaining columns are fetched when the permit is viewed.
  content: jsonb().$type<PermitContent>(),
  inactive: boolean().notNull().default(false),
  contentFetchedAt: instant(),
  photos: jsonb().$type<PermitPhoto[]>().notNull().default([]),
  photosFetchedAt: instant(),
});
export type PermitRow = typeof permits.$inferSelect;

/** `permitId` has no foreign key: a window must survive until its permit enters the catalogue. */
export const lotteryWindows = pgTable(
  "lottery_windows",
  {
    permitId: text().notNull(),
    /** `providerId`, or the first `opensAt` of a window that was saved without one. */
    id: text().notNull(),
    providerId: text(),
    name: text().notNull().default(""),
    opensAt: instant().notNull(),
    closesAt: instant().notNull(),
    resultsAt: instant(),
    /** False if the feed dropped the window before it closed. */
    listed: boolean().notNull().default(true),
    firstListedAt: instant(),
    fetchedAt: instant().notNull(),
  },
  table => [
    primaryKey({ columns: [table.permitId, table.id] }),
    index("lottery_windows_permit_id_opens_at").on(table.permitId, table.opensAt),
    index("lottery_windows_closes_at").on(table.closesAt),
  ],
);
export type WindowRow = typeof lotteryWindows.$inferSelect;

/** When each event last occurred, shared by all server processes. */
export const permitSourceEvents = pgTable("permit_source_events", {
  name: text({ enum: ["catalogueFetched", "feedFetched", "rateLimited"] }).primaryKey(),
  occurredAt: instant().notNull(),
});
export type SourceEventName = (typeof permitSourceEvents.$inferSelect)["name"];

export function toPermit(
  row: PermitRow,
  windows: LotteryWindow[],
  windowsFetchedAt: string | null,
): Permit {
  const { id, name, facilityName, content, fetchedAt } = row;
  const previewUrls = row.previewUrl ? [row.previewUrl] : [];
  // The catalogue's location takes precedence: the content's is often that of the ranger office.
  return {
    id,
    facilityId: getFacilityId(id),
    facilityName,
    name,
    description: content?.overview || row.summary,
    lat: row.lat ?? content?.lat ?? null,
    lon: row.lon ?? content?.lon ?? null,
    photoUrls: row.photos.length > 0 ? row.photos.map(photo => photo.url) : previewUrls,
    state: row.state ?? content?.state ?? null,
    timeZone: row.timeZone ?? content?.timeZone ?? null,
    bookingUrl: getBookingUrl(id),
    fetchedAt,
    windows: windowsFetchedAt ? windows : null,
    windowsFetchedAt,
  };
}

export function toPermitDetail(permit: Permit, row: PermitRow, stale: boolean): PermitDetail {
  const creditedPhotos = row.photos.filter(photo => photo.credit);
  return {
    ...permit,
    fetchedAt: row.contentFetchedAt ?? permit.fetchedAt,
    photoCredits: Object.fromEntries(creditedPhotos.map(photo => [photo.url, photo.credit])),
    lotteryRules: row.content?.lotteryRules ?? "",
    importantDates: row.content?.importantDates ?? [],
    retired: row.inactive,
    stale,
  };
}

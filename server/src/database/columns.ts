import type { NotNull } from "drizzle-orm";
import { bigint, customType, type PgBigInt53BuilderInitial } from "drizzle-orm/pg-core";

/** A timestamptz that is read and written as the contract's ISO 8601 string. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => "timestamp(3) with time zone",
  fromDriver: value => new Date(value).toISOString(),
});

export const bytea = customType<{ data: Buffer }>({ dataType: () => "bytea" });

/** A value of a trip's logical clock. Named like Drizzle's own column builders. */
export function stamp(): NotNull<PgBigInt53BuilderInitial<"">> {
  return bigint({ mode: "number" }).notNull();
}

/** Maps a row to its record, for a table that has no other column of its own. */
export function omitStamp<Row extends { stamp: number }>({
  stamp,
  ...record
}: Row): Omit<Row, "stamp"> {
  return record;
}

export function toInstant(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

/** Returns a device's `reportedAt`, or `nowMs` if it sent none or its clock is ahead. */
export function toPastInstant(reportedAt: string | undefined, nowMs: number): string {
  return toInstant(reportedAt ? Math.min(Date.parse(reportedAt), nowMs) : nowMs);
}

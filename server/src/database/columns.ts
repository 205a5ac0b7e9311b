import { bigint, customType } from "drizzle-orm/pg-core";

/** A timestamptz that is read and written as the contract's ISO 8601 string. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => "timestamp(3) with time zone",
  fromDriver: value => new Date(value).toISOString(),
});

/** A value of a trip's logical clock. Named like Drizzle's own column builders. */
export const stamp = () => bigint({ mode: "number" }).notNull();

export function toInstant(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

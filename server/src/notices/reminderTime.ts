import { HOUR_MS } from "@trailmuster/contract/durations";
import type { Trip } from "@trailmuster/contract/trips";

const MORNING_HOUR = 9;
const DEGREES_PER_HOUR = 15;
// US Mountain time, whose morning is daytime from Alaska to western Europe.
const DEFAULT_LONGITUDE = -105;

/** Returns 9:00 on `date` in the nautical time zone of the trip's pin. A profile has no time zone. */
export function getMorningMs({ lon }: Pick<Trip, "lon">, date: string): number {
  const offsetHours = Math.round((lon ?? DEFAULT_LONGITUDE) / DEGREES_PER_HOUR);
  return Date.parse(date) + (MORNING_HOUR - offsetHours) * HOUR_MS;
}

import { isTimeZone } from "@trailmuster/contract/zonedTime";

/** The zones of the places that Recreation.gov's permits cover. */
const ZONE_LABELS: Record<string, string> = {
  "America/New_York": "Eastern",
  "America/Chicago": "Central",
  "America/Denver": "Mountain",
  "America/Phoenix": "Arizona",
  "America/Los_Angeles": "Pacific",
  "America/Anchorage": "Alaska",
  "Pacific/Honolulu": "Hawaii",
};

/** A device can report a zone that its own `Intl` then rejects, such as "Etc/Unknown". */
export function getDeviceTimeZone(): string {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return isTimeZone(timeZone) ? timeZone : "UTC";
}

/** "Mountain time", or the zone's city: "Auckland time". */
export function formatTimeZone(timeZone: string): string {
  return `${ZONE_LABELS[timeZone] ?? timeZone.split("/").at(-1)?.replaceAll("_", " ")} time`;
}

export function listTimeZones(currentZone: string): string[] {
  return [...new Set([...Object.keys(ZONE_LABELS), getDeviceTimeZone(), currentZone])];
}

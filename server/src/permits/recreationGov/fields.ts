import { STATE_NAMES } from "@trailmuster/contract/states";
import { isTimeZone } from "@trailmuster/contract/zonedTime";
import * as z from "zod";
import type { PermitLocation } from "../../gateways/permitSource";
import { cleanText } from "./text";

const US_BOUNDING_BOXES = [
  { south: 24, north: 50, west: -125, east: -66 }, // Contiguous states
  { south: 51, north: 72, west: -180, east: -129 }, // Alaska
  { south: 51, north: 54, west: 172, east: 180 }, // Western Aleutians
  { south: 18, north: 29, west: -179, east: -154 }, // Hawaii
  { south: 17, north: 19, west: -68, east: -64 }, // Puerto Rico and the Virgin Islands
  { south: 13, north: 21, west: 144, east: 147 }, // Guam and the Northern Marianas
  { south: -15, north: -11, west: -172, east: -168 }, // American Samoa
];

export const facilityIdSchema = z
  .union([z.string(), z.int()])
  .transform(String)
  .pipe(
    z
      .string()
      .trim()
      .regex(/^\d{1,20}$/),
  );

/** The provider omits empty fields, so a missing one reads as "". */
export const optionalTextSchema = z.string().catch("").transform(cleanText);

/** Search records hold coordinates as strings, and content as numbers. 0 means unset. */
export const coordinateSchema = z.coerce.number().catch(0);

export const timeZoneSchema = z.string().refine(isTimeZone).nullable().catch(null);

export function toPermitId(facilityId: string): string {
  return `FAC-${facilityId}-${facilityId}`;
}

/** Drops coordinates outside the US, which are unset or swapped. */
export function toCoordinates(lat: number, lon: number): Pick<PermitLocation, "lat" | "lon"> {
  const isInUnitedStates = US_BOUNDING_BOXES.some(
    box => lat >= box.south && lat <= box.north && lon >= box.west && lon <= box.east,
  );
  return isInUnitedStates ? { lat, lon } : { lat: null, lon: null };
}

export function toStateCode(nameOrCode: string): string | null {
  const text = nameOrCode.toUpperCase();
  const state = Object.entries(STATE_NAMES).find(
    ([code, name]) => text === code || text === name.toUpperCase(),
  );
  return state?.[0] ?? null;
}

/** Phones load only https. A provider that is itself configured as http may serve its own photos. */
export function isAllowedPhotoUrl(url: string, baseUrl: string): boolean {
  const photo = URL.parse(url);
  const provider = new URL(baseUrl);
  return (
    photo?.protocol === "https:" ||
    (photo?.protocol === provider.protocol && photo.port === provider.port)
  );
}

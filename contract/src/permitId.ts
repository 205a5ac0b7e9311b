import * as z from "zod";

const BOOKING_URL = /^(?:HTTPS?:\/\/)?(?:WWW\.)?RECREATION\.GOV\/PERMITS\/(\d{1,20})(?:[/?#].*)?$/;
const EMBEDDED_BOOKING_URL = /\brecreation\.gov\/permits\/\d+/i;
const PERMIT_ID = /^(?:FAC-)?(?!FAC(?:-|$))([0-9A-Z]{1,20})(?:-([0-9A-Z]{1,20}))?$/;

/** Returns `FAC-<facilityId>-<permitId>`, or null if `input` is neither an id nor a booking URL. */
export function normalizePermitId(input: string): string | null {
  const text = input.trim().toUpperCase();
  const match = BOOKING_URL.exec(text) ?? PERMIT_ID.exec(text);
  if (!match) return null;
  // Recreation.gov has one number per permit, so it fills both positions.
  const [, facilityId, permitNumber = facilityId] = match;
  return `FAC-${facilityId}-${permitNumber}`;
}

/** Returns the provider's id for a normalized `permitId`. */
export function getFacilityId(permitId: string): string {
  return permitId.slice("FAC-".length, permitId.lastIndexOf("-"));
}

/** Returns the id under which the permit named by `input` is saved: its first number, twice. */
export function findProviderPermitId(input: string): string | null {
  const permitId = normalizePermitId(input);
  return permitId && normalizePermitId(getFacilityId(permitId));
}

/** Also finds a booking link inside other text, such as a permit shared from the app. */
export function findPermitIdInText(text: string): string | null {
  return findProviderPermitId(EMBEDDED_BOOKING_URL.exec(text)?.[0] ?? text);
}

export function getBookingUrl(permitId: string): string {
  return `https://www.recreation.gov/permits/${getFacilityId(permitId)}`;
}

export const permitIdSchema = z
  .string("That permit id isn't valid.")
  .transform(findProviderPermitId)
  .pipe(z.string("That permit id isn't valid."));

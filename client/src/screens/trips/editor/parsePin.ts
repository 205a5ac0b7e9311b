import { toLatLon } from "utm";
import type { Coordinates } from "@/core/coordinates";
import { parseMapLink } from "./parseMapLink";

/** `pin` is null for blank text, and for text that has an `error`. */
interface ParsedPin {
  pin: Coordinates | null;
  error?: string;
}

// These match the output of normalizeSpelling.
const DEGREES = String.raw`[-+]?\d{1,3}`;
const SIXTIETHS = String.raw`[0-5]?\d`;
const FRACTION = String.raw`(?:\.\d+)?`;
const ANGLE_FORMATS = [
  `${DEGREES}${FRACTION}°?`,
  `${DEGREES}°? ${SIXTIETHS}${FRACTION}'?`,
  `${DEGREES}°? ${SIXTIETHS}'? ${SIXTIETHS}${FRACTION}"?`,
];
const ANGLE = `(?:${ANGLE_FORMATS.join("|")})`;
const ANGLE_PAIR_PATTERNS = [
  `(${ANGLE} [NSEW]),? (${ANGLE} [NSEW])`,
  `([NSEW] ${ANGLE}),? ([NSEW] ${ANGLE})`,
  `(${ANGLE}(?: [NS])?), (${ANGLE}(?: [EW])?)`,
  // Without a comma or a hemisphere, only equal formats show where the second angle starts.
  ...ANGLE_FORMATS.map(format => `(${format}) (${format})`),
].map(pattern => new RegExp(`^${pattern}$`));

const UTM_PATTERN =
  /^(?:UTM\W*)?(?:zone\s*)?(\d{1,2})\s*([C-HJ-NP-X])[\s,]+(0?\d{6}(?:\.\d+)?)\s*(?:m?\s*E)?[\s,]+(\d{5,7}(?:\.\d+)?)\s*(?:m?\s*N)?$/i;

function parseUtm(text: string): Coordinates | null {
  const [, zone, band, easting, northing] =
    UTM_PATTERN.exec(text.trim().replace(/\s+/g, " ")) ?? [];
  if (!band) return null;
  const convertInBand = (letter: string): Coordinates => {
    const position = toLatLon(Number(easting), Number(northing), Number(zone), letter);
    return { lat: position.latitude, lon: position.longitude };
  };
  try {
    const pin = convertInBand(band);
    // S is the band from 32 to 40 degrees north. Outside it, the writer meant south.
    const isSouthern = /s/i.test(band) && (pin.lat < 31.9 || pin.lat > 40.1);
    return isSouthern ? convertInBand("M") : pin;
  } catch {
    return null;
  }
}

/** Returns upper-case text with ASCII signs, decimal points and one space between tokens. */
function normalizeSpelling(text: string): string {
  const hasDecimalPoint = /\d\.\d/.test(text);
  return (hasDecimalPoint ? text : text.replace(/(\d),(\d)/g, "$1.$2"))
    .toUpperCase()
    .replace(/\b(?:LATITUDE|LAT|LONGITUDE|LONG|LON|LNG)\b\.?|[()[\]:=\u200B-\u200F]/g, " ")
    .replace(/[\u2010-\u2015\u2212]/g, "-")
    .replace(/[º˚]/g, "°")
    .replace(/[′’‘´]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/[;/]/g, ",")
    .replace(/[NSEW]/g, " $& ")
    .replace(/\s+/g, " ")
    .replace(/ ?([°'"]) ?/g, "$1 ")
    .replace(/ ?, ?/g, ", ")
    .trim();
}

function parseAngle(text: string): number {
  const [degrees = 0, minutes = 0, seconds = 0] = (text.match(/[\d.]+/g) ?? []).map(Number);
  const magnitude = degrees + minutes / 60 + seconds / 3600;
  return /[-SW]/.test(text) ? -magnitude : magnitude;
}

function parseAnglePair(text: string): Coordinates | null {
  const normalized = normalizeSpelling(text);
  const [, first, second] =
    ANGLE_PAIR_PATTERNS.map(pattern => pattern.exec(normalized)).find(Boolean) ?? [];
  if (!first || !second) return null;
  const isLongitudeFirst = /[EW]/.test(first) || /^\W*(?:lon|lng)/i.test(text);
  const [latitude, longitude] = isLongitudeFirst ? [second, first] : [first, second];
  if (/[EW]/.test(latitude) || /[NS]/.test(longitude)) return null;
  return { lat: parseAngle(latitude), lon: parseAngle(longitude) };
}

/** Parses decimal degrees, degrees with minutes and seconds, UTM, or a link to a map. */
export function parsePin(text: string): ParsedPin {
  if (text.trim() === "") return { pin: null };
  const isLink = /https?:|geo:/i.test(text);
  const pin = isLink ? parseMapLink(text) : (parseUtm(text) ?? parseAnglePair(text));
  if (!pin) {
    const error = isLink
      ? "That link doesn't include coordinates. Open it and copy them from the map."
      : "Enter a latitude and a longitude, like 47.5278, -120.8207.";
    return { pin: null, error };
  }
  if (Math.abs(pin.lat) > 90) {
    return { pin: null, error: "Latitude comes first and must be between -90 and 90." };
  }
  if (Math.abs(pin.lon) > 180) {
    return { pin: null, error: "Longitude must be between -180 and 180." };
  }
  return { pin };
}

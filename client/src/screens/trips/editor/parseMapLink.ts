import type { Coordinates } from "@/core/coordinates";

const DECIMAL = String.raw`-?\d+(?:\.\d+)?`;
const PAIR = `(?<lat>${DECIMAL}),[+ ]?(?<lon>${DECIMAL})`;

const ROUTE_LINK = /\/dir\/|\/directions\b|[?&](?:daddr|destination)=/;
const ROUTE_END_PATTERNS = [
  `[?&](?:destination|daddr|to)=${PAIR}(?:[&#\\s]|$)`,
  `[?&]route=[^&#]*;${PAIR}`,
  `/dir/(?:[^@]*/)?'?${PAIR}'?/?(?:@|data=|[?\\s]|$)`,
  // A named destination. Google lists each named stop's position, longitude first.
  `.*!1d(?<lon>${DECIMAL})!2d(?<lat>${DECIMAL})`,
].map(pattern => new RegExp(pattern));

// Markers come before view centers, because one link can hold both.
const PLACE_PATTERNS = [
  `.*!3d(?<lat>${DECIMAL})!4d(?<lon>${DECIMAL})`,
  `mlat=(?<lat>${DECIMAL})&mlon=(?<lon>${DECIMAL})`,
  `(?:[?&](?:q|query|coordinate)=|/(?:place|search)/)${PAIR}`,
  `(?:[?&#]ll=|/@|geo:)${PAIR}`,
  `#map=${DECIMAL}/(?<lat>${DECIMAL})/(?<lon>${DECIMAL})`,
].map(pattern => new RegExp(pattern));

/** Returns a link's marker or, for directions, their end: never the center of a route's view. */
export function parseMapLink(text: string): Coordinates | null {
  const link = text.replace(/%(?:2C|3B|20|27)/gi, decodeURIComponent);
  const patterns = ROUTE_LINK.test(link) ? ROUTE_END_PATTERNS : PLACE_PATTERNS;
  const groups = patterns.map(pattern => pattern.exec(link)).find(Boolean)?.groups;
  if (!groups) return null;
  const pin = { lat: Number(groups.lat), lon: Number(groups.lon) };
  // A geo: link uses 0,0 for "no position".
  return pin.lat === 0 && pin.lon === 0 ? null : pin;
}

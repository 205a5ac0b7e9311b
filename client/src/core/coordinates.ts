export interface Coordinates {
  lat: number;
  lon: number;
}

// The fifth decimal of a degree is about one meter.
const DECIMAL_COUNT = 5;

/** Decimal degrees with an ASCII minus sign, which every map app accepts: "47.5278, -120.8207". */
export function formatCoordinates({ lat, lon }: Coordinates): string {
  return [lat, lon].map(degrees => Number(degrees.toFixed(DECIMAL_COUNT))).join(", ");
}

/** Returns the pin of a trip or a permit, or null if it has none. */
export function getCoordinates(record: {
  lat: number | null;
  lon: number | null;
}): Coordinates | null {
  const { lat, lon } = record;
  return lat === null || lon === null ? null : { lat, lon };
}

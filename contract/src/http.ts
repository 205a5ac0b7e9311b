/** Set on every API response. A response without it came from a proxy or a captive portal. */
export const API_MARKER_HEADER = "trailmuster-api";
export const IDEMPOTENCY_KEY_HEADER = "idempotency-key";
export const TRIP_STAMP_HEADER = "trip-stamp";
export const APP_VERSION_HEADER = "trailmuster-version";
/** In a `Prefer` header (RFC 7240), it asks for a trip write's answer without the record. */
export const MINIMAL_REPLY_PREFERENCE = "return=minimal";
/** In a `Prefer` header, it asks that a refusal be stored with the Idempotency-Key. */
export const FINAL_REFUSAL_PREFERENCE = "refusal=final";

export const REQUEST_TIMEOUT_MS = 10_000;
export const RETRY_DELAYS_MS = [1000, 2000, 4000] as const;

/** Path prefixes of the web app's pages. No API route or server-rendered page starts with one. */
export const WEB_APP_PATH_PREFIXES = ["/app", "/join"] as const;

/** What an installed phone app opens in place of the browser: those pages, and a group link's. */
export const APP_LINK_PATH_PREFIXES = [...WEB_APP_PATH_PREFIXES, "/g"] as const;

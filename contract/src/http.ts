/** Set on every API response. A response without it came from a proxy or a captive portal. */
export const API_MARKER_HEADER = "trailmuster-api";
export const IDEMPOTENCY_KEY_HEADER = "idempotency-key";
export const TRIP_STAMP_HEADER = "trip-stamp";
export const APP_VERSION_HEADER = "trailmuster-version";
/** In a `Prefer` header (RFC 7240), it asks for a trip write's answer without the record. */
export const MINIMAL_REPLY_PREFERENCE = "return=minimal";

export const REQUEST_TIMEOUT_MS = 10_000;
export const RETRY_DELAYS_MS = [1000, 2000, 4000] as const;

/**
 * Path prefixes of the web app's pages, which an installed phone app opens in place of the browser.
 * No API route, and no page for people without the app, starts with one of them.
 */
export const WEB_APP_PATH_PREFIXES = ["/app", "/join", "/g"] as const;

/** A second touch within this distance of a press, and this soon after it, is the same gesture. */
export const DOUBLE_TAP_RADIUS = 24;
export const DOUBLE_TAP_MS = 400;

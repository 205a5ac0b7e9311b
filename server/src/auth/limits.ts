import { DAY_MS, HOUR_MS, MINUTE_MS } from "@trailmuster/contract/durations";
import type { AppContext } from "../core/context";
import { type RateLimit, refundLimit } from "../core/rateLimit";

// Successful sign-ins are refunded, so any number of people can share one network.

export const UNUSED_CODES_PER_ADDRESS: RateLimit = {
  name: "unused_codes_per_address",
  maxCount: 10,
  windowMs: HOUR_MS,
  message: "Too many codes were sent to this address. The link in the latest e-mail still works.",
};

export const UNUSED_CODES_PER_NETWORK: RateLimit = {
  name: "unused_codes_per_network",
  maxCount: 200,
  windowMs: HOUR_MS,
  message: "Too many codes were requested from this network.",
};

/** Spans codes. It bounds a year of continuous guessing to a chance below 1%. */
export const CODE_FAILURES_PER_ADDRESS: RateLimit = {
  name: "code_failures_per_address",
  maxCount: 20,
  windowMs: DAY_MS,
  message: "Too many wrong codes.",
};

/** Separate from the code limit, so that a forgotten password does not block sign-in by code. */
export const PASSWORD_FAILURES_PER_ADDRESS: RateLimit = {
  name: "password_failures_per_address",
  maxCount: 10,
  windowMs: 15 * MINUTE_MS,
  message: "Too many wrong passwords.",
};

export const FAILURES_PER_NETWORK: RateLimit = {
  name: "sign_in_failures_per_network",
  maxCount: 200,
  windowMs: HOUR_MS,
  message: "Too many failed sign-ins from this network.",
};

export async function refundCodeLimits(
  context: AppContext,
  email: string,
  network: string,
): Promise<void> {
  await refundLimit(context, UNUSED_CODES_PER_NETWORK, network);
  await refundLimit(context, UNUSED_CODES_PER_ADDRESS, email);
}

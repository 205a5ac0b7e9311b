import { ApiError } from "@trailmuster/contract/errors";

/** Returns the user-facing text for a failed request. */
export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError
    ? error.message
    : "The server cannot be reached. Check your connection and try again.";
}

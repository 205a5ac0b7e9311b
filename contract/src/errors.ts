import * as z from "zod";

export const errorBodySchema = z.object({ code: z.string(), message: z.string() });
export type ErrorBody = z.infer<typeof errorBodySchema>;

/** A refusal defined by the contract. `message` is written for the user. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
    this.name = "ApiError";
  }
}

const TRANSIENT_STATUSES = [401, 408, 426, 429];

/** True if the server declined the request itself, so that repeating it cannot help. */
export function isRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.status < 500 &&
    !TRANSIENT_STATUSES.includes(error.status) &&
    error.retryAfterSeconds === undefined
  );
}

const TRIP_ACCESS_MESSAGES = {
  trip_deleted: "This trip was deleted.",
  not_a_member: "You are not a member of this trip.",
} as const;

/** The error codes, and socket close reasons, on which a device drops a saved trip. */
export type TripAccessCode = keyof typeof TRIP_ACCESS_MESSAGES;

export function isTripAccessCode(code: string): code is TripAccessCode {
  return Object.keys(TRIP_ACCESS_MESSAGES).includes(code);
}

export function createTripAccessError(code: TripAccessCode): ApiError {
  return new ApiError(404, code, TRIP_ACCESS_MESSAGES[code]);
}

export function createInvalidInputError(message: string): ApiError {
  return new ApiError(400, "invalid_input", message);
}

export function createSignedOutError(): ApiError {
  return new ApiError(401, "signed_out", "Please sign in again.");
}

export function createForbiddenError(message: string): ApiError {
  return new ApiError(403, "forbidden", message);
}

export function createNotFoundError(message: string): ApiError {
  return new ApiError(404, "not_found", message);
}

/** For a client-generated id that belongs to another user's or another trip's record. */
export function createIdConflictError(): ApiError {
  return new ApiError(409, "id_conflict", "That id is already in use.");
}

export function createLimitError(message: string): ApiError {
  return new ApiError(413, "limit_exceeded", message);
}

export const UPDATE_REQUIRED_CODE = "update_required";

export function createUpdateRequiredError(): ApiError {
  return new ApiError(426, UPDATE_REQUIRED_CODE, "Update Trailmuster to continue.");
}

export function createBusyError(): ApiError {
  return new ApiError(503, "server_busy", "The server is busy. Try again in a moment.", 1);
}

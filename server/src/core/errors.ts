import {
  ApiError,
  createBusyError,
  createInvalidInputError,
  createLimitError,
  type ErrorBody,
} from "@trailmuster/contract/errors";
import { API_MARKER_HEADER } from "@trailmuster/contract/http";
import {
  errorCodes,
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
} from "fastify";
import { hasZodFastifySchemaValidationErrors } from "fastify-type-provider-zod";
import type { ZodType } from "zod";
import { isContentionError } from "../database/errors";

const UNREADABLE_REQUEST_MESSAGE = "That request couldn't be read.";

/** Maps any thrown value to the contract's error, and logs it if it is a server fault. */
export function toApiError(error: unknown, logger: FastifyBaseLogger): ApiError {
  if (error instanceof ApiError) return error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    return createInvalidInputError(error.validation[0]?.message ?? UNREADABLE_REQUEST_MESSAGE);
  }
  if (isContentionError(error)) {
    logger.warn({ err: error }, "the database cancelled a statement");
    return createBusyError();
  }
  const status = error instanceof Error && "statusCode" in error ? Number(error.statusCode) : 500;
  if (status === 413) return createLimitError("That request is too large.");
  if (status >= 400 && status < 500) return createInvalidInputError(UNREADABLE_REQUEST_MESSAGE);
  logger.error({ err: error }, "request failed");
  return new ApiError(500, "server_error", "Something went wrong on our side. Please try again.");
}

export function handleError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, message, retryAfterSeconds } = toApiError(error, request.log);
  if (retryAfterSeconds !== undefined) reply.header("retry-after", retryAfterSeconds);
  reply
    .code(status)
    .header(API_MARKER_HEADER, "1")
    .send({ code, message } satisfies ErrorBody);
}

/** Throws 400 unless `input` matches `schema`. For input that no route's schema has checked. */
export function parseInput<Output>(schema: ZodType<Output>, input: unknown): Output {
  const { data, error } = schema.safeParse(input);
  if (error) throw createInvalidInputError(error.issues.map(issue => issue.message).join(" "));
  return data;
}

/** Makes the routes of `app` answer a body over their `bodyLimit` with `message`. */
export function setBodyLimitMessage(app: FastifyInstance, message: string): void {
  app.setErrorHandler(error => {
    throw error instanceof errorCodes.FST_ERR_CTP_BODY_TOO_LARGE
      ? createLimitError(message)
      : error;
  });
}

import pg from "pg";
import { type DestinationStream, type Logger, pino } from "pino";

interface LoggedError {
  type: string;
  message: string;
  code?: unknown;
  stack?: string;
  cause?: LoggedError;
}

// Drizzle appends a failed query's parameters to its error message.
const QUERY_PARAMETERS = /\nparams: .*/s;
const SECRET_PATH_SEGMENT = /(\/(?:invites|join|unsubscribe(?:\/trips)?|s)\/)[^\s/"]+/g;
// SMTP replies quote the recipient.
const EMAIL_ADDRESS = /[^\s<>"/]{1,64}@[\w.-]+/g;
// Messages of this SQLSTATE class quote the rejected value.
const DATA_EXCEPTION_CLASS = "22";

function redactText(text: string): string {
  return text
    .replace(QUERY_PARAMETERS, "")
    .replace(SECRET_PATH_SEGMENT, "$1[redacted]")
    .replace(EMAIL_ADDRESS, "[redacted]");
}

/** An allowlist: other properties of library errors hold rows, parameters and credentials. */
function serializeError(error: unknown): LoggedError {
  if (!(error instanceof Error)) return { type: typeof error, message: redactText(String(error)) };
  const { message, stack = "", cause } = error;
  const isDataException =
    error instanceof pg.DatabaseError && error.code?.startsWith(DATA_EXCEPTION_CLASS);
  return {
    type: error.constructor.name,
    message: isDataException ? "data exception" : redactText(message),
    code: "code" in error ? error.code : undefined,
    // The stack's first lines repeat the message.
    stack: stack.split("\n").slice(message.split("\n").length).join("\n"),
    cause: cause === undefined ? undefined : serializeError(cause),
  };
}

/** Writes JSON lines to `destination`, which defaults to standard output. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino(
    { level, serializers: { err: serializeError, msg: text => text && redactText(String(text)) } },
    destination,
  );
}

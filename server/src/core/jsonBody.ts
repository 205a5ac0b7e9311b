import { createInvalidInputError, createLimitError } from "@trailmuster/contract/errors";
import type { FastifyInstance } from "fastify";

// The largest valid body is a gear batch: 2,000 items of 10 values each, and its guests.
const MAX_VALUE_COUNT = 25_000;

/** Parsing and validating cost time and memory for each value, and megabytes of `{}` are millions. */
function hasTooManyValues(json: string): boolean {
  let valueCount = 0;
  let isInString = false;
  for (let index = 0; index < json.length && valueCount <= MAX_VALUE_COUNT; index++) {
    const character = json[index];
    if (character === "\\") index++;
    else if (character === '"') isInString = !isInString;
    else if (!isInString && (character === "," || character === "[" || character === "{"))
      valueCount++;
  }
  return valueCount > MAX_VALUE_COUNT;
}

/**
 * Reads an empty or absent body as `{}`. Many HTTP clients declare a type for a request without a
 * body: some JSON, and axios on Node a form.
 */
export function acceptEmptyBodies(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser("error", "error");
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    "application/json",
    { parseAs: "string" },
    (request, text, done) => {
      if (text === "") done(null);
      else if (hasTooManyValues(text)) done(createLimitError("That request is too large."));
      else parseJson(request, text, done);
    },
  );
  app.addContentTypeParser<Buffer>("*", { parseAs: "buffer" }, (_request, bytes, done) =>
    done(bytes.length === 0 ? null : createInvalidInputError("That Content-Type isn't supported.")),
  );
  app.addHook("preValidation", (request, _reply, done) => {
    if (request.body === undefined) request.body = {};
    done();
  });
}

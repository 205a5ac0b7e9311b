import { createInvalidInputError } from "@trailmuster/contract/errors";
import type { FastifyInstance } from "fastify";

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
    (request, text, done) => (text === "" ? done(null) : parseJson(request, text, done)),
  );
  app.addContentTypeParser<Buffer>("*", { parseAs: "buffer" }, (_request, bytes, done) =>
    done(bytes.length === 0 ? null : createInvalidInputError("That Content-Type isn't supported.")),
  );
  app.addHook("preValidation", (request, _reply, done) => {
    if (request.body === undefined) request.body = {};
    done();
  });
}

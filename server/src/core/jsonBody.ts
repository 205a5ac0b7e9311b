import type { FastifyInstance } from "fastify";

/** Many HTTP clients declare JSON on every request. An empty or absent body is read as `{}`. */
export function acceptEmptyJsonBodies(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser("error", "error");
  app.addContentTypeParser<string>(
    "application/json",
    { parseAs: "string" },
    (request, text, done) => (text === "" ? done(null) : parseJson(request, text, done)),
  );
  app.addHook("preValidation", (request, _reply, done) => {
    if (request.body === undefined) request.body = {};
    done();
  });
}

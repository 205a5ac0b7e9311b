import * as z from "zod";

const LIST_FIELDS = ["items", "events"];
const objectSchema = z.record(z.string(), z.unknown());

class ResponseParseError extends Error {
  override name = "ResponseParseError";
}

/**
 * Parses `body`, without the list elements that this version cannot read, so that one record of a
 * later release does not hide the others. Throws if anything else is unreadable.
 */
export function parseResponseBody<Body>(
  schema: z.ZodType<Body>,
  body: unknown,
  reportError: (error: unknown) => void,
): Body {
  const { data, error } = schema.safeParse(body);
  if (!error) return data;
  reportError(new ResponseParseError("A response does not match its schema", { cause: error }));
  const invalidPaths = new Set(error.issues.map(({ path }) => path.slice(0, 2).join("/")));
  const fields = objectSchema.parse(body);
  for (const name of LIST_FIELDS) {
    const list = fields[name];
    if (Array.isArray(list))
      fields[name] = list.filter((_element, index) => !invalidPaths.has(`${name}/${index}`));
  }
  return schema.parse(fields);
}

import { createListSchema } from "@trailmuster/contract/primitives";
import { expect, test, vi } from "vitest";
import * as z from "zod";
import { parseResponseBody } from "@/services/api/responseBody";

const schema = createListSchema(z.object({ kind: z.enum(["opens"]) }));

test("an unreadable list element is left out and reported", () => {
  const reportError = vi.fn();

  const body = parseResponseBody(
    schema,
    { items: [{ kind: "later" }, { kind: "opens" }] },
    reportError,
  );

  expect(body).toEqual({ items: [{ kind: "opens" }] });
  expect(reportError.mock.calls).toMatchObject([[{ name: "ResponseParseError" }]]);
});

test("an unreadable body is reported and rejected", () => {
  const reportError = vi.fn();

  expect(() => parseResponseBody(schema, { items: 7 }, reportError)).toThrow();
  expect(reportError).toHaveBeenCalledOnce();
});

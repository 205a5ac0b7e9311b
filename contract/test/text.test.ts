import fc from "fast-check";
import { expect, test } from "vitest";
import { createRequiredTextSchema, formatInteger } from "../src/text";

test("formatInteger groups digits as the en-US locale does", () => {
  fc.assert(
    fc.property(fc.nat(), value => {
      expect(formatInteger(value)).toBe(value.toLocaleString("en-US"));
    }),
    { seed: 1 },
  );
});

test.each(["\u200B", "\u3164 \u2060", "\u2800", "\u00AD\uFE0F"])(
  "a required text of only %j is missing",
  text => {
    const { error } = createRequiredTextSchema("Name", 40).safeParse(text);

    expect(error.issues).toMatchObject([{ message: "Name is required." }]);
  },
);

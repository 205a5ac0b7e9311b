import fc from "fast-check";
import { expect, test } from "vitest";
import { formatInteger } from "../src/text";

test("formatInteger groups digits as the en-US locale does", () => {
  fc.assert(
    fc.property(fc.nat(), value => {
      expect(formatInteger(value)).toBe(value.toLocaleString("en-US"));
    }),
    { seed: 1 },
  );
});

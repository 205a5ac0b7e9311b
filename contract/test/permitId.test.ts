import fc from "fast-check";
import { expect, test } from "vitest";
import { findProviderPermitId, getFacilityId, normalizePermitId } from "../src/permitId";

const RUN_PARAMETERS = { seed: 1, numRuns: 300 };

const digits = fc.stringMatching(/^\d{1,9}$/);
const idLikeText = fc.oneof(
  fc.string({ unit: "binary" }),
  fc.stringMatching(/^ ?(fac-|FAC-){0,2}[0-9a-f-]{0,8}$/),
);

test("every spelling of one permit gives the same id", () => {
  fc.assert(
    fc.property(digits, number => {
      const spellings = [
        number,
        ` ${number}\n`,
        `${number}-${number}`,
        `fac-${number}`,
        `Fac-${number}-${number}`,
        `recreation.gov/permits/${number}/`,
        `https://www.recreation.gov/permits/${number}?date=2027-07-01#top`,
      ];
      expect(new Set(spellings.map(normalizePermitId))).toEqual(
        new Set([`FAC-${number}-${number}`]),
      );
    }),
    RUN_PARAMETERS,
  );
});

test("any text gives null or the standard format", () => {
  fc.assert(
    fc.property(idLikeText, text => {
      expect(String(normalizePermitId(text))).toMatch(/^(null|FAC-[0-9A-Z]+-[0-9A-Z]+)$/);
    }),
    RUN_PARAMETERS,
  );
});

test("normalization is idempotent", () => {
  fc.assert(
    fc.property(idLikeText, text => {
      const id = normalizePermitId(text);
      fc.pre(id !== null);
      expect(normalizePermitId(id)).toBe(id);
    }),
    RUN_PARAMETERS,
  );
});

test("an id with two numbers keeps both, and the provider is given the first", () => {
  fc.assert(
    fc.property(digits, digits, (first, second) => {
      const id = `FAC-${first}-${second}`;
      expect(normalizePermitId(`${first}-${second}`)).toBe(id);
      expect(getFacilityId(id)).toBe(first);
      expect(findProviderPermitId(id)).toBe(`FAC-${first}-${first}`);
    }),
    RUN_PARAMETERS,
  );
});

test.each([
  "",
  "FAC",
  "FAC-",
  "1-2-3",
  "half dome",
  "https://example.com/permits/1",
  "https://www.recreation.gov/camping/campgrounds/1",
])("%j is not a permit id", text => {
  expect(normalizePermitId(text)).toBeNull();
});

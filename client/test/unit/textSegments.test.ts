import fc from "fast-check";
import { expect, test } from "vitest";
import { splitAtLinks } from "@/core/textSegments";

function listUrls(text: string) {
  return splitAtLinks(text).flatMap(segment => segment.url ?? []);
}

test.each([
  ["Map: https://example.com/a?b=1&c=2#d", ["https://example.com/a?b=1&c=2#d"]],
  ["Try “https://example.com/a” first", ["https://example.com/a"]],
  ["https://example.com，好", ["https://example.com"]],
  ["https://example.com/a😀 or youtu.be/abc…", ["https://example.com/a", "https://youtu.be/abc"]],
  ["See http://example.com/trail.", ["http://example.com/trail"]],
  ["(forecast at www.example.org/peak)", ["https://www.example.org/peak"]],
  ["🏔️ example.com\nexample.org", ["https://example.com", "https://example.org"]],
])("finds the links in %j", (text, expected) => {
  expect(listUrls(text)).toEqual(expected);
});

test.each([
  "javascript:alert(1)",
  "file:///photos/map.png",
  "ftp://example.com",
  "maya@example.com",
  "ok.so meet at 5.pm",
  "5.pm/6.pm",
  "It weighs 1.5 kg",
])("%j stays plain text", text => {
  expect(listUrls(text)).toEqual([]);
});

test("the segments always concatenate to the original text", () => {
  const fragment = fc.oneof(
    fc.webUrl(),
    fc.domain(),
    fc.string({ unit: "grapheme" }),
    fc.constantFrom(" ", "\r\n"),
  );
  const property = fc.property(fc.array(fragment), fragments => {
    const text = fragments.join("");
    expect(
      splitAtLinks(text)
        .map(segment => segment.text)
        .join(""),
    ).toBe(text);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

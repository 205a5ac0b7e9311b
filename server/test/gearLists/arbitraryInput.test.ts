import { ApiError } from "@trailmuster/contract/errors";
import {
  COLUMN_FIELDS,
  type GearListOptions,
  gearListPreviewSchema,
} from "@trailmuster/contract/gearLists";
import fc from "fast-check";
import { expect, test } from "vitest";
import { previewGearList } from "../../src/gearLists/service";

function expectPreviewOrRefusal(content: string | Uint8Array, options?: GearListOptions) {
  try {
    const preview = previewGearList(Buffer.from(content), options);
    expect(gearListPreviewSchema.parse(preview)).toEqual(preview);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    expect([400, 413]).toContain(error.status);
  }
}

test("any bytes give a valid preview or a refusal", () => {
  const token = fc.constantFrom(
    ..."\n\r,;\t|\"' -#*[]()=.:x×01🔥\uFEFF\u2028\u0085",
    ...[
      "Item,Qty,Weight,Unit,Note\n",
      "\n- ",
      "**",
      "~~",
      "&#0;",
      "\n|Item|Ada|Bo|\n|-|-|-|\n",
      "1,250",
      "1e999",
      "kg",
      "Tent",
      "Total",
      "a".repeat(70),
    ],
  );
  const listLikeText = fc
    .array(token, { maxLength: 60, size: "max" })
    .map(tokens => tokens.join(""));
  const content = fc.oneof(fc.uint8Array(), { arbitrary: listLikeText, weight: 5 });
  const columns = fc.array(fc.constantFrom(null, ...COLUMN_FIELDS));
  const options = fc.record({ columns, hasHeader: fc.boolean() }, { requiredKeys: [] });
  fc.assert(fc.property(content, options, expectPreviewOrRefusal), { seed: 1, numRuns: 1000 });
});

// Quadratic work on any of these would exceed the test's timeout.
test.each([
  '"',
  '"a" ',
  '"",',
  '""\n',
  ",",
  " ",
  "[",
  "[a](",
  "*a ",
  "- ",
  "1,",
  "(1",
  "#",
  "<!--",
  "1 g ",
])("1 MB of %j gives a preview or a refusal", fragment => {
  const line = `${fragment.repeat(Math.floor(9990 / fragment.length))}x\n`;
  expectPreviewOrRefusal(line.repeat(100));
  expectPreviewOrRefusal(`Item,Weight\n${line.repeat(100)}`);
});

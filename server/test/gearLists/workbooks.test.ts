import { readFileSync } from "node:fs";
import { gearListPreviewSchema } from "@trailmuster/contract/gearLists";
import fc from "fast-check";
import { strToU8, unzipSync, zipSync } from "fflate";
import { expect, test } from "vitest";
import { previewFile } from "../../src/gearLists/service";

const WORKBOOK = readFileSync(new URL("./samples/workbook.xlsx", import.meta.url));

/** Replaces the rows of the sheet named Gear. */
function buildWorkbook(rowsXml: string) {
  const sheet = strToU8(`<worksheet><sheetData>${rowsXml}</sheetData></worksheet>`);
  return zipSync({ ...unzipSync(WORKBOOK), "xl/worksheets/sheet2.xml": sheet }, { level: 1 });
}

function buildRowsXml(...rows: (string | number)[][]) {
  const buildCell = (value: string | number, address: string) =>
    `<c r="${address}" t="${typeof value === "number" ? "n" : "str"}"><v>${value}</v></c>`;
  return rows
    .map((values, row) =>
      values.map((value, column) => buildCell(value, `${"ABC"[column]}${row + 1}`)),
    )
    .map(cells => `<row>${cells.join("")}</row>`)
    .join("");
}

test("another sheet can be chosen", async () => {
  const [sheet] = (await previewFile(WORKBOOK)).sheets;
  expect(await previewFile(WORKBOOK, { sheet })).toMatchObject({
    sheet,
    items: [{ name: "June float" }],
  });
});

test("an unknown sheet is refused", async () => {
  await expect(previewFile(WORKBOOK, { sheet: "Menu" })).rejects.toMatchObject({ status: 400 });
});

test("a number with three decimals is not read as thousands", async () => {
  const workbook = buildWorkbook(buildRowsXml(["Item", "Grams"], ["Needle", 1.125]));
  expect(await previewFile(workbook)).toMatchObject({
    items: [{ weightGrams: 1.125 }],
    altered: [],
  });
});

test("an escaped NUL does not reach a name", async () => {
  const workbook = buildWorkbook(buildRowsXml(["Item", "Qty"], ["Te_x0000_nt", 1]));
  expect((await previewFile(workbook)).items).toMatchObject([{ name: "Tent" }]);
});

test.each([
  ["more than 16 MB of XML", " ".repeat(17 * 1024 * 1024)],
  ["a value in the last cell of a sheet", '<row><c r="XFD1048576"><v>1</v></c></row>'],
  ["a value in the last row of a sheet", '<row><c r="A1048576"><v>1</v></c></row>'],
  ["200,000 rows", "<row/>".repeat(200_000)],
  ["an impossible row number", '<row r="9e9"/>'],
])("a workbook with %s is refused", async (_label, rowsXml) => {
  await expect(previewFile(buildWorkbook(rowsXml))).rejects.toMatchObject({ status: 413 });
});

test("a damaged workbook gives a valid preview or a refusal", async () => {
  const property = fc.asyncProperty(fc.nat(WORKBOOK.length - 1), fc.nat(255), (index, byte) =>
    previewFile(WORKBOOK.with(index, byte)).then(
      preview => gearListPreviewSchema.safeParse(preview).success,
      error => [400, 413].includes(error.status),
    ),
  );
  await fc.assert(property, { seed: 1, numRuns: 100 });
});

import { isUtf8 } from "node:buffer";
import { createInvalidInputError, createLimitError } from "@trailmuster/contract/errors";
import type { GearListPreview } from "@trailmuster/contract/gearLists";
import { COUNT_LIMITS } from "@trailmuster/contract/limits";
import type { WeightUnit } from "@trailmuster/contract/weight";
import { readChecklist } from "./checklist";
import { buildItem, isUnitMissing, parsePieceCount } from "./items";
import { createRowLimitError, type ItemRow, type ParsedList, quoteExcerpt } from "./rows";
import { readTable } from "./table";
import { detectTableLayout } from "./tableLayout";

// Blank lines count too, because spreadsheets can save tens of thousands of empty rows.
const MAX_LINE_COUNT = 100_000;
const MAX_LINE_LENGTH = 10_000;

function decodeLines(bytes: Uint8Array): string[] {
  if (!isUtf8(bytes) || bytes.includes(0)) {
    throw createInvalidInputError(
      "This file isn't UTF-8 text. Save it as “CSV UTF-8”, or paste its rows instead.",
    );
  }
  const lines = new TextDecoder().decode(bytes).split(/\r\n|\r|\n/, MAX_LINE_COUNT + 1);
  if (lines.length > MAX_LINE_COUNT) throw createRowLimitError();
  const longLineIndex = lines.findIndex(line => line.length > MAX_LINE_LENGTH);
  if (longLineIndex >= 0) {
    throw createLimitError(
      `Line ${longLineIndex + 1} is longer than 10,000 characters. Put each item on a line of its own.`,
    );
  }
  return lines;
}

function addItemRow(preview: GearListPreview, row: ItemRow, unit: WeightUnit | undefined): void {
  const { line } = row;
  if (row.name === "") {
    preview.skipped.push({ line, reason: "This line has no item name." });
  } else if (parsePieceCount(row) === 0) {
    preview.skipped.push({ line, reason: `${quoteExcerpt(row.name)} has quantity 0.` });
  } else {
    const { item, alterations } = buildItem(row, unit);
    const itemIndex = preview.items.length;
    preview.items.push(item);
    if (alterations.length > 0)
      preview.altered.push({ line, itemIndex, reason: alterations.join(" ") });
    if (!unit && isUnitMissing(row)) preview.needsUnit = true;
  }
}

function parseList(lines: string[]): ParsedList {
  const layout = detectTableLayout(lines);
  return layout ? readTable(lines.join("\n"), layout) : { rows: readChecklist(lines) };
}

/** `unit` applies to weights that name none. */
export function previewGearList(bytes: Uint8Array, unit?: WeightUnit): GearListPreview {
  const { rows, ignoredColumns = [] } = parseList(decodeLines(bytes));
  if (rows.length === 0) {
    throw createInvalidInputError("This list has no items. Put each item on a line of its own.");
  }
  const preview: GearListPreview = {
    items: [],
    skipped: [],
    altered: [],
    ignoredColumns,
    needsUnit: false,
  };
  for (const row of rows) {
    if ("reason" in row) preview.skipped.push(row);
    else addItemRow(preview, row, unit);
  }
  if (preview.items.length > COUNT_LIMITS.gearListRows) throw createRowLimitError();
  return preview;
}

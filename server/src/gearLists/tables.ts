// Settles the columns of a list's tables, and reads each table by its own.
import {
  type ColumnField,
  formatColumnName,
  type GearListColumn,
} from "@trailmuster/contract/gearLists";
import { truncateText } from "@trailmuster/contract/text";
import { type Column, createColumns, proposeFields } from "./columns";
import { matchHeaderKinds } from "./headers";
import type { Table } from "./records";
import { appendRows, createColumnLimitError, type ListRow, MAX_COLUMN_COUNT } from "./rows";
import { readTableRows } from "./tableRows";
import { inspectWeights, type NumberSource } from "./weightCells";

const SAMPLE_COUNT = 3;
const MAX_LABEL_LENGTH = 60;

interface TableOptions {
  numberSource: NumberSource;
  /** The user's choice for each column of each layout, in order. */
  fields?: (ColumnField | null)[];
  /** The number of bullets in the same document. */
  bulletCount?: number;
}

export interface TableContent {
  rows: ListRow[];
  columns: GearListColumn[];
  ignoredColumns: string[];
}

/** The tables that have one header, and so share their columns. */
interface Layout {
  header: string[];
  tables: Table[];
  columnCount: number;
}

function groupByHeader(tables: Table[]): Layout[] {
  const layouts = new Map<string, Layout>();
  for (const table of tables) {
    const { header = [], records } = table;
    const key = header.join("\n").toLowerCase();
    const layout = layouts.get(key) ?? { header, tables: [], columnCount: 0 };
    const widths = [header, ...records.map(({ cells }) => cells)].map(
      cells => cells.findLastIndex(Boolean) + 1,
    );
    layout.tables.push(table);
    layout.columnCount = Math.max(layout.columnCount, ...widths);
    layouts.set(key, layout);
  }
  return [...layouts.values()];
}

/** "Name" and "Title" also head tables of people and plans, and "Amount" tables of money. */
function hasGearHeader({ header }: Layout): boolean {
  const specificCells = header.filter(cell => !/^(name|title|what|amount)$/i.test(cell));
  const kinds = matchHeaderKinds(specificCells);
  return (["name", "quantity", "weight", "pieceWeight", "totalWeight"] as const).some(kind =>
    kinds.has(kind),
  );
}

/** Without a header that shows gear, the tables are read unless the bullets outnumber their rows. */
function selectGearLayouts(layouts: Layout[], bulletCount: number): Layout[] {
  if (layouts.some(hasGearHeader)) return layouts.filter(hasGearHeader);
  const records = layouts.flatMap(({ tables }) => tables.flatMap(table => table.records));
  return records.length >= bulletCount ? layouts : [];
}

function describeColumn(column: Column, tableIndex: number): GearListColumn {
  const { header, field, values, isGuess } = column;
  const samples = values.slice(0, SAMPLE_COUNT).map(value => truncateText(value, MAX_LABEL_LENGTH));
  return {
    header: truncateText(header, MAX_LABEL_LENGTH) || null,
    field,
    samples,
    isGuess,
    tableIndex,
  };
}

function listIgnoredColumns(columns: GearListColumn[]): string[] {
  return columns.flatMap(({ header, field, samples }, index) =>
    field || samples.length === 0 ? [] : formatColumnName(header, index),
  );
}

export function readTables(tables: Table[], options: TableOptions): TableContent {
  const { numberSource, fields = [], bulletCount = 0 } = options;
  const layouts = groupByHeader(tables.filter(({ records }) => records.length > 0));
  const totalColumnCount = layouts.reduce((sum, layout) => sum + layout.columnCount, 0);
  if (totalColumnCount > MAX_COLUMN_COUNT) throw createColumnLimitError();
  const gearLayouts = selectGearLayouts(layouts, bulletCount);

  const content: TableContent = { rows: [], columns: [], ignoredColumns: [] };
  for (const [layoutIndex, layout] of layouts.entries()) {
    const records = layout.tables.flatMap(table => table.records);
    const columns = createColumns(layout.header, records, layout.columnCount);
    const chosenFields = fields.slice(content.columns.length);
    if (chosenFields.length > 0) {
      for (const column of columns) column.field = chosenFields[column.index] ?? null;
    } else if (gearLayouts.includes(layout)) {
      proposeFields(columns, records);
    }

    const weightFormat = inspectWeights(records, columns, numberSource);
    for (const table of layout.tables) {
      appendRows(content.rows, readTableRows(table, columns, weightFormat));
    }
    const descriptions = columns.map(column => describeColumn(column, layoutIndex));
    content.columns.push(...descriptions);
    content.ignoredColumns.push(...listIgnoredColumns(descriptions));
  }
  return content;
}

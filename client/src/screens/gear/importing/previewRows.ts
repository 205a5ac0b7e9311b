import { groupByCategory } from "../categories";
import type { PreviewEntry, PreviewList } from "./previewEntries";

const SKIPPED_KEY = "skipped";
const MAX_EXPANDED_SKIPPED_COUNT = 3;

type RowContent = { key: string } & (
  | { type: "report"; title: string; reason: string }
  | { type: "item"; entry: PreviewEntry }
);

export type PreviewRow =
  | { type: "section"; key: string; title: string; count: string; isCollapsed: boolean }
  | (RowContent & { isFirst: boolean; isLast: boolean });

interface PreviewSection {
  key: string;
  title: string;
  rows: RowContent[];
}

/** Many skipped rows would push the items off the screen. */
export function listInitiallyCollapsedKeys({ skipped = [] }: PreviewList): string[] {
  return skipped.length > MAX_EXPANDED_SKIPPED_COUNT ? [SKIPPED_KEY] : [];
}

function buildSections(
  entries: PreviewEntry[],
  skipped: PreviewList["skipped"] = [],
): PreviewSection[] {
  const reportRows = skipped
    .filter(({ item }) => !item)
    .map(
      ({ line, reason }, index): RowContent => ({
        type: "report",
        key: `skipped:${index}`,
        title: `Line ${line}`,
        reason,
      }),
    );
  const itemRows = entries.map(entry => ({
    type: "item" as const,
    key: `item:${entry.key}`,
    category: entry.item.category,
    entry,
  }));
  const skippedRows = itemRows.filter(row => row.entry.isSkipped);
  const readRows = itemRows.filter(row => !row.entry.isSkipped);
  return [
    { key: SKIPPED_KEY, title: "Skipped rows", rows: [...skippedRows, ...reportRows] },
    { key: "altered", title: "Rows to check", rows: readRows.filter(row => row.entry.warning) },
    ...groupByCategory(readRows.filter(row => !row.entry.warning)).map(group => ({
      key: `category:${group.key}`,
      title: group.title,
      rows: group.items,
    })),
  ].filter(section => section.rows.length > 0);
}

export function buildPreviewRows(
  entries: PreviewEntry[],
  skipped: PreviewList["skipped"],
  collapsedKeys: ReadonlySet<string>,
): PreviewRow[] {
  return buildSections(entries, skipped).flatMap(({ key, title, rows }): PreviewRow[] => {
    const isCollapsed = collapsedKeys.has(key);
    const cardRows = (isCollapsed ? [] : rows).map((row, index) => ({
      ...row,
      isFirst: index === 0,
      isLast: index === rows.length - 1,
    }));
    return [{ type: "section", key, title, count: String(rows.length), isCollapsed }, ...cardRows];
  });
}

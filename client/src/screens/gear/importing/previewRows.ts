import type { GearFields } from "@trailmuster/contract/gear";
import type { GearListPreview } from "@trailmuster/contract/gearLists";
import { getCategoryKey, groupByCategory } from "../categories";

/** Only a list that was read from a file has skipped and altered rows. */
export type PreviewList = Pick<GearListPreview, "items"> &
  Partial<Pick<GearListPreview, "skipped" | "altered">>;

type RowContent = { key: string } & (
  | { type: "report"; title: string; reason: string }
  | { type: "item"; item: GearFields; itemIndex: number }
);

export type PreviewRow =
  | { type: "section"; key: string; title: string; count: string; isCollapsed: boolean }
  | (RowContent & { isFirst: boolean; isLast: boolean });

interface PreviewSection {
  key: string;
  title: string;
  rows: RowContent[];
}

/** Returns the indexes of the `items` whose name and category are already in `gear`. */
export function findDuplicateIndexes(
  items: readonly GearFields[],
  gear: readonly GearFields[],
): number[] {
  const getItemKey = (item: GearFields): string =>
    `${getCategoryKey(item.category)}\n${item.name.toLowerCase()}`;
  const existingKeys = new Set(gear.map(getItemKey));
  return items.flatMap((item, index) => (existingKeys.has(getItemKey(item)) ? [index] : []));
}

function buildSections({ items, skipped = [], altered = [] }: PreviewList): PreviewSection[] {
  const skippedRows = skipped.map(
    ({ line, reason }): RowContent => ({
      type: "report",
      key: `line:${line}`,
      title: `Line ${line}`,
      reason,
    }),
  );
  const alteredRows = altered.map(({ line, itemIndex, reason }): RowContent => {
    const title = `Line ${line}: ${items[itemIndex]?.name}`;
    return { type: "report", key: `line:${line}`, title, reason };
  });
  const itemRows = items.map((item, itemIndex) => ({
    type: "item" as const,
    key: `item:${itemIndex}`,
    category: item.category,
    item,
    itemIndex,
  }));
  return [
    { key: "skipped", title: "Skipped rows", rows: skippedRows },
    { key: "altered", title: "Changed rows", rows: alteredRows },
    ...groupByCategory(itemRows).map(group => ({
      key: `category:${group.key}`,
      title: group.title,
      rows: group.items,
    })),
  ].filter(section => section.rows.length > 0);
}

export function buildPreviewRows(
  list: PreviewList,
  collapsedKeys: ReadonlySet<string>,
): PreviewRow[] {
  return buildSections(list).flatMap(({ key, title, rows }): PreviewRow[] => {
    const isCollapsed = collapsedKeys.has(key);
    const cardRows = (isCollapsed ? [] : rows).map((row, index) => ({
      ...row,
      isFirst: index === 0,
      isLast: index === rows.length - 1,
    }));
    return [{ type: "section", key, title, count: String(rows.length), isCollapsed }, ...cardRows];
  });
}

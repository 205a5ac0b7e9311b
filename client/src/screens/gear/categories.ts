import { DEFAULT_GEAR_CATEGORY, getCategoryKey } from "@trailmuster/contract/gear";

const COMMON_CATEGORIES = ["Shelter", "Sleep", "Kitchen", "Food", "Water", "Clothing", "Safety"];

interface CategoryGroup<Item> {
  key: string;
  /** The spelling of the group's first item. */
  title: string;
  items: Item[];
}

/** Groups regardless of letter case, in order of first appearance and with "Other" last. */
export function groupByCategory<Item extends { category: string }>(
  items: readonly Item[],
): CategoryGroup<Item>[] {
  const groups = new Map<string, CategoryGroup<Item>>();
  for (const item of items) {
    const key = getCategoryKey(item.category);
    const group = groups.get(key) ?? { key, title: item.category, items: [] };
    group.items.push(item);
    groups.set(key, group);
  }
  const defaultKey = getCategoryKey(DEFAULT_GEAR_CATEGORY);
  return [...groups.values()].sort(
    (first, second) => Number(first.key === defaultKey) - Number(second.key === defaultKey),
  );
}

/** Returns the categories of `items`, then the common ones that they lack. */
export function suggestCategories(items: readonly { category: string }[]): string[] {
  const commonItems = COMMON_CATEGORIES.map(category => ({ category }));
  return groupByCategory([...items, ...commonItems])
    .filter(group => group.key !== getCategoryKey(DEFAULT_GEAR_CATEGORY))
    .map(group => group.title);
}

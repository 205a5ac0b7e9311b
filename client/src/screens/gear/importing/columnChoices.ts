import type { ColumnField, GearListColumn } from "@trailmuster/contract/gearLists";

export interface ColumnChoice {
  field: ColumnField | null;
  label: string;
  hint?: string;
  /** True if other columns of the table keep the same field. */
  isRepeatable?: boolean;
}

export const COLUMN_CHOICES: ColumnChoice[] = [
  { field: "name", label: "Item" },
  { field: "category", label: "Category" },
  { field: "quantity", label: "Quantity" },
  { field: "weight", label: "Weight of one", isRepeatable: true },
  { field: "broughtBy", label: "Who brings it" },
  { field: "note", label: "Note", isRepeatable: true },
  { field: null, label: "Left out", isRepeatable: true },
  {
    field: "totalWeight",
    label: "Total weight",
    hint: "Of all the row's pieces",
    isRepeatable: true,
  },
  { field: "unit", label: "Unit", hint: "Such as g, oz or pcs" },
  {
    field: "person",
    label: "A person",
    hint: "Their name, above a tick or count for what they bring",
    isRepeatable: true,
  },
  { field: "everyoneBrings", label: "Everyone brings", hint: "A tick where each brings their own" },
  {
    field: "name",
    label: "More items",
    hint: "A second list beside the first",
    isRepeatable: true,
  },
];

export function findChoice(field: ColumnField | null): ColumnChoice | undefined {
  return COLUMN_CHOICES.find(choice => choice.field === field);
}

/** Returns the field of each of `columns` after `choice` is made for that at `targetIndex`. */
export function applyChoice(
  columns: GearListColumn[],
  targetIndex: number,
  choice: ColumnChoice,
): (ColumnField | null)[] {
  const siblings = columns.filter(column => column.tableIndex === columns[targetIndex]?.tableIndex);
  const hasSeveralLists = siblings.filter(({ field }) => field === "name").length > 1;
  const isMove = !choice.isRepeatable && !hasSeveralLists;
  return columns.map((column, index) => {
    if (index === targetIndex) return choice.field;
    const isReplaced = isMove && column.field === choice.field && siblings.includes(column);
    return isReplaced ? null : column.field;
  });
}

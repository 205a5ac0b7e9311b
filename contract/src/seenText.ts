import * as z from "zod";

/** The `seen` field of an edit: its free-text fields as its author last saw them. */
export const seenSchema = z.record(z.string(), z.string()).optional();
export type Seen = z.infer<typeof seenSchema>;

/** A record's free-text fields, each with its name in a sentence, such as `{ note: "note" }`. */
export type TextLabels<Field extends string> = Readonly<Record<Field, string>>;

export function listEditedFields<Field extends string>(
  labels: TextLabels<Field>,
  patch: Partial<Record<NoInfer<Field>, string>>,
): Field[] {
  return (Object.keys(labels) as Field[]).filter(field => patch[field] !== undefined);
}

/** Returns `patch` with its `seen`. `original` is the record as it was when the form opened. */
export function addSeenText<Field extends string, Patch extends Partial<Record<Field, string>>>(
  labels: TextLabels<Field>,
  original: Record<NoInfer<Field>, string>,
  patch: Patch,
): Patch & { seen?: Seen } {
  const entries = listEditedFields(labels, patch).map(field => [field, original[field]]);
  return entries.length > 0 ? { ...patch, seen: Object.fromEntries(entries) } : patch;
}

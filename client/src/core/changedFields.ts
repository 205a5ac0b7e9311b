/** Returns the `fields` that differ from `original`, so that a concurrent edit to another survives. */
export function pickChangedFields<Fields extends object>(
  original: NoInfer<Fields>,
  fields: Fields,
): Partial<Fields> {
  const entries = Object.entries(fields).filter(
    ([name, value]) => value !== original[name as keyof Fields],
  );
  return Object.fromEntries(entries) as Partial<Fields>;
}

/** Returns a function that calls `create` once per key and then returns the same value. */
export function memoizeByKey<Value>(create: (key: string) => Value): (key: string) => Value {
  const values = new Map<string, Value>();
  return key => {
    const value = values.get(key) ?? create(key);
    values.set(key, value);
    return value;
  };
}

/** Returns `record` itself if it lacks `key`. */
export function omitKey<Value>(
  record: Readonly<Record<string, Value>>,
  key: string,
): Record<string, Value> {
  const { [key]: omitted, ...rest } = record;
  return omitted === undefined ? record : rest;
}

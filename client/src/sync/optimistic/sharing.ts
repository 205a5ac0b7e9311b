// Structural sharing: a derived value keeps its identity while its content is equal, so that
// memoized rows do not render again.
import isEqual from "fast-deep-equal";
import { type Atom, atom, type Getter } from "jotai/vanilla";
import { selectAtom } from "jotai/vanilla/utils";

export function shareValue<Value>(next: Value, previous: Value): Value {
  return isEqual(next, previous) ? previous : next;
}

export function shareRecords<Item>(
  next: Item[],
  previous: Item[],
  getKey: (item: Item) => string,
): Item[] {
  if (next === previous) return previous;
  // Most records are already identical at the same index, and need no lookup.
  const displaced = previous.filter((item, index) => item !== next[index]);
  const displacedByKey = new Map(displaced.map(item => [getKey(item), item]));
  const shared = next.map((item, index) =>
    item === previous[index] ? item : shareValue(item, displacedByKey.get(getKey(item)) ?? item),
  );
  const isUnchanged =
    shared.length === previous.length && shared.every((item, index) => item === previous[index]);
  return isUnchanged ? previous : shared;
}

export function shareSet(
  next: ReadonlySet<string>,
  previous: ReadonlySet<string>,
): ReadonlySet<string> {
  return isEqual([...next], [...previous]) ? previous : next;
}

/** Returns a derived atom whose each new value is passed through `share` with the last one. */
export function createSharedAtom<Value>(
  read: (get: Getter) => Value,
  share: (next: Value, previous: Value) => Value = shareValue,
): Atom<Value> {
  return selectAtom(atom(read), (next, previous?: Value) =>
    previous === undefined ? next : share(next, previous),
  );
}

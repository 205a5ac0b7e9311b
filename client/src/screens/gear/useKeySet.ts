import { useCallback, useState } from "react";

type UpdateKeys<Key> = (keys: readonly Key[], isIncluded: boolean) => void;

/** Holds a set, such as that of the collapsed sections. The updater's identity is stable. */
export function useKeySet<Key>(initialKeys?: Key[]): [ReadonlySet<Key>, UpdateKeys<Key>] {
  const [keySet, setKeySet] = useState(() => new Set(initialKeys));
  const updateKeys = useCallback<UpdateKeys<Key>>((keys, isIncluded) => {
    setKeySet(previous => {
      const next = new Set(previous);
      for (const key of keys) {
        if (isIncluded) next.add(key);
        else next.delete(key);
      }
      return next;
    });
  }, []);
  return [keySet, updateKeys];
}

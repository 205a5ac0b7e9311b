import type { GearFields } from "@trailmuster/contract/gear";
import { useCallback, useMemo, useState } from "react";
import {
  buildEntries,
  type EntryChoice,
  type PreviewEntry,
  type PreviewList,
} from "./previewEntries";

interface PreviewEntries {
  entries: PreviewEntry[];
  /** Its identity is stable. */
  selectEntries(entries: PreviewEntry[], isSelected: boolean): void;
  fixEntry(entry: PreviewEntry, fields: Partial<GearFields>): void;
}

/** Holds the user's ticks and fixes, and applies them to each new reading of `list`. */
export function usePreviewEntries(list: PreviewList, gear: readonly GearFields[]): PreviewEntries {
  const [choices, setChoices] = useState<ReadonlyMap<string, EntryChoice>>(new Map());
  const entries = useMemo(() => buildEntries(list, gear, choices), [list, gear, choices]);

  const selectEntries = useCallback((changedEntries: PreviewEntry[], isSelected: boolean) => {
    setChoices(previous => {
      const next = new Map(previous);
      for (const { key, isDuplicate } of changedEntries) {
        next.set(key, { ...previous.get(key), isSelected, wasDuplicate: isDuplicate });
      }
      return next;
    });
  }, []);

  function fixEntry({ key }: PreviewEntry, fields: Partial<GearFields>): void {
    if (Object.keys(fields).length === 0) return;
    const choice = choices.get(key);
    const fixedFields = { ...choice?.fixedFields, ...fields };
    setChoices(new Map(choices).set(key, { ...choice, fixedFields }));
  }

  return { entries, selectEntries, fixEntry };
}

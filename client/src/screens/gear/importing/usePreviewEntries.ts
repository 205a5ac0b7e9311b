import type { GearFields } from "@trailmuster/contract/gear";
import { useMemo, useState } from "react";
import {
  buildEntries,
  type EntryChoice,
  type PreviewEntry,
  type PreviewList,
} from "./previewEntries";

interface PreviewEntries {
  entries: PreviewEntry[];
  selectEntries(entries: PreviewEntry[], isSelected: boolean): void;
  fixEntry(entry: PreviewEntry, fields: Partial<GearFields>): void;
}

/** Holds the user's ticks and fixes, and applies them to each new reading of `list`. */
export function usePreviewEntries(list: PreviewList, gear: readonly GearFields[]): PreviewEntries {
  const [choices, setChoices] = useState<ReadonlyMap<string, EntryChoice>>(new Map());
  const entries = useMemo(() => buildEntries(list, gear, choices), [list, gear, choices]);

  function updateChoices(
    changedEntries: PreviewEntry[],
    buildChange: (entry: PreviewEntry) => EntryChoice,
  ): void {
    setChoices(previous => {
      const next = new Map(previous);
      for (const entry of changedEntries) {
        next.set(entry.key, { ...previous.get(entry.key), ...buildChange(entry) });
      }
      return next;
    });
  }

  return {
    entries,
    selectEntries: (changedEntries, isSelected) =>
      updateChoices(changedEntries, entry => ({ isSelected, wasDuplicate: entry.isDuplicate })),
    fixEntry(entry, fields) {
      if (Object.keys(fields).length === 0) return;
      updateChoices([entry], () => ({
        fixedFields: { ...choices.get(entry.key)?.fixedFields, ...fields },
      }));
    },
  };
}

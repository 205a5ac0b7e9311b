import type { KindName, RecordOf } from "@trailmuster/contract/kinds";
import { useStore } from "jotai";
import { startTransition, useOptimistic } from "react";
import { useEngine } from "@/contexts/SessionContext";

type RowKindName = Extract<KindName, "gear" | "planItems" | "tasks">;

/**
 * Returns the record that a row shows, and a function that runs `submitChange` on it. The row
 * renders the result before the tap's paint, and its list and the totals render it afterwards.
 */
export function useRowRecord<Name extends RowKindName>(
  name: Name,
  record: RecordOf<Name>,
): [shownRecord: RecordOf<Name>, changeRecord: (submitChange: () => void) => void] {
  const store = useStore();
  const { selectors } = useEngine();
  const [changedRecord, setChangedRecord] = useOptimistic<RecordOf<Name> | undefined>(undefined);

  function changeRecord(submitChange: () => void): void {
    startTransition(() => {
      submitChange();
      const records = store.get(selectors.getTripView(record.tripId))?.[name] ?? [];
      setChangedRecord((records as RecordOf<Name>[]).find(({ id }) => id === record.id));
    });
  }

  // The list may have recycled the row meanwhile.
  return [changedRecord?.id === record.id ? changedRecord : record, changeRecord];
}

import { useSync } from "@/hooks/useSync";
import { useToast } from "@/hooks/useToast";
import { useUndoableSubmit } from "@/hooks/useUndoableSubmit";
import type { Change } from "@/sync/changes";
import type { TripView } from "@/sync/views";
import { buildInverseChange } from "./inverseChanges";

const EDITED_MESSAGE = "Plan changed";

/**
 * Returns a function that submits the changes of one edit and offers Undo. It resolves to false if
 * one could not be stored. Only a change with no inverse is held back, so the others stay live.
 */
export function useUndoableEdit(view: TripView): (changes: Change[]) => Promise<boolean> {
  const { submit } = useSync();
  const submitHeld = useUndoableSubmit();
  const showToast = useToast();

  return async changes => {
    const undoCallbacks: (() => void)[] = [];
    async function submitChange(change: Change): Promise<boolean> {
      const inverse = buildInverseChange(view, change);
      if (!inverse) return submitHeld(change, EDITED_MESSAGE);
      const receipt = await submit(change);
      if (receipt) undoCallbacks.push(() => receipt.undo() || submit(inverse));
      return receipt !== null;
    }
    function undoEdit(): void {
      for (const undoChange of undoCallbacks) undoChange();
    }

    const isStored = (await Promise.all(changes.map(submitChange))).every(Boolean);
    if (isStored && undoCallbacks.length > 0) {
      showToast({ message: EDITED_MESSAGE, action: { label: "Undo", onPress: undoEdit } });
    }
    return isStored;
  };
}

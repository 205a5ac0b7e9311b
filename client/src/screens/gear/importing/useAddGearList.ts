import { formatCount } from "@trailmuster/contract/pluralize";
import { useSync } from "@/hooks/useSync";
import { useToast } from "@/hooks/useToast";
import { buildDeletion } from "../useGearActions";
import type { GearList } from "./bringers";

const UNDO_DURATION_MS = 10_000;

/**
 * Returns a function that adds a list and offers Undo. It resolves to false if the change could not
 * be stored. The list is not held back, so that it reaches other members' open previews at once.
 */
export function useAddGearList(tripId: string): (list: GearList) => Promise<boolean> {
  const { submit } = useSync();
  const showToast = useToast();

  function removeList({ items, guests }: GearList): void {
    submit(buildDeletion(tripId, items));
    for (const { id } of guests) submit({ type: "guest.remove", tripId, memberId: id });
  }

  return async list => {
    const change = { type: "gear.add", tripId, ...list, rejectDuplicates: true } as const;
    // A held deletion goes first, or the server would find duplicates of the deleted items.
    const receipt = await submit(change, { endsHolds: true });
    if (!receipt) return false;
    showToast({
      message: `Added ${formatCount(list.items.length, "item")}`,
      action: { label: "Undo", onPress: () => receipt.undo() || removeList(list) },
      durationMs: UNDO_DURATION_MS,
    });
    return true;
  };
}

import { GEAR_TEXT_LABELS, type GearFields, type GearItem } from "@trailmuster/contract/gear";
import { addSeenText } from "@trailmuster/contract/seenText";
import { randomUUID } from "expo-crypto";
import { useMemo } from "react";
import { useSync } from "@/hooks/useSync";
import { useUndoableSubmit } from "@/hooks/useUndoableSubmit";

export interface GearActions {
  /** Resolves to the new items' ids, or null if the change could not be stored. */
  addItems(items: readonly GearFields[]): Promise<string[] | null>;
  /** Resolves to false if the change could not be stored. */
  editItem(item: GearItem, fields: Partial<GearFields>): Promise<boolean>;
  setPacked(item: GearItem, packed: boolean): void;
  /** By default, claims every piece for the signed-in user. */
  claimItem(item: GearItem, options?: { quantity?: number; assigneeId?: string }): void;
  unclaimItem(item: GearItem): void;
  deleteItem(item: GearItem): Promise<void>;
}

export function useGearActions(tripId: string): GearActions {
  const { submit } = useSync();
  const submitUndoable = useUndoableSubmit();
  return useMemo(
    () => ({
      async addItems(newItems) {
        const items = newItems.map(fields => ({ ...fields, id: randomUUID() }));
        const submission = await submit({ type: "gear.add", tripId, items });
        return submission && items.map(item => item.id);
      },
      async editItem(item, fields) {
        if (Object.keys(fields).length === 0) return true;
        const patch = addSeenText(GEAR_TEXT_LABELS, item, fields);
        return (await submit({ type: "gear.edit", tripId, itemId: item.id, patch })) !== null;
      },
      setPacked(item, packed) {
        const patch = { packed, expectedAssigneeId: item.assigneeId };
        submit({ type: "gear.edit", tripId, itemId: item.id, patch });
      },
      claimItem(item, { quantity = item.quantity, assigneeId } = {}) {
        const split = quantity < item.quantity ? { id: randomUUID(), quantity } : undefined;
        const claim = { claimedAt: new Date().toISOString(), assigneeId, split };
        submit({ type: "gear.claim", tripId, itemId: item.id, claim });
      },
      unclaimItem(item) {
        const unclaim = { expectedAssigneeId: item.assigneeId ?? undefined };
        submit({ type: "gear.unclaim", tripId, itemId: item.id, unclaim });
      },
      async deleteItem(item) {
        const deletion = { type: "gear.delete", tripId, itemId: item.id } as const;
        await submitUndoable(deletion, `Deleted ${item.name}`);
      },
    }),
    [tripId, submit, submitUndoable],
  );
}

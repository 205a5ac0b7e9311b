import { type GearItem, isUnclaimed } from "@trailmuster/contract/gear";
import type { ReactNode } from "react";
import { ClaimDialog } from "./ClaimDialog";
import { EditItemDialog } from "./EditItemDialog";
import { ItemDetailsDialog, type ItemTask } from "./ItemDetailsDialog";
import type { GearScope } from "./useGearScope";

interface GearItemDialogsProps {
  scope: GearScope;
  item: GearItem;
  task: ItemTask | undefined;
  onOpen(item: GearItem, task: ItemTask): void;
  onDismiss(): void;
}

/** Shows an item's details, or the dialog of `task`. */
export function GearItemDialogs({ task, onOpen, ...props }: GearItemDialogsProps): ReactNode {
  const { item } = props;
  if (task === "edit") return <EditItemDialog {...props} />;
  if (item.deleted) return null;
  // If another member claims the item meanwhile, the details return and show who.
  if (task && isUnclaimed(item)) return <ClaimDialog {...props} isAssigning={task === "assign"} />;
  return <ItemDetailsDialog {...props} onSelectTask={nextTask => onOpen(item, nextTask)} />;
}

import assignIcon from "@iconify-icons/mdi/account-arrow-right-outline";
import splitIcon from "@iconify-icons/mdi/call-split";
import unclaimIcon from "@iconify-icons/mdi/hand-back-right-off-outline";
import claimIcon from "@iconify-icons/mdi/hand-back-right-outline";
import editIcon from "@iconify-icons/mdi/pencil-outline";
import deleteIcon from "@iconify-icons/mdi/trash-can-outline";
import { formatItemTitle, type GearItem, isUnclaimed } from "@trailmuster/contract/gear";
import { canManageItem, isBringer } from "@trailmuster/contract/gearRules";
import { isOwnerOrOrganizer } from "@trailmuster/contract/members";
import type { ReactNode } from "react";
import type { MenuAction } from "@/components/controls/OverflowMenu";
import { Dialog } from "@/components/dialogs/Dialog";
import { ActionList } from "@/components/lists/ActionList";
import { Text } from "@/components/text/Text";
import { joinDetails } from "@/core/joinDetails";
import { formatItemWeight } from "./itemLabels";
import { PackerList } from "./PackerList";
import type { GearScope } from "./useGearScope";

export type ItemTask = "bringSome" | "assign" | "edit";

interface ItemDetailsDialogProps {
  scope: GearScope;
  item: GearItem;
  onSelectTask(task: ItemTask): void;
  onDismiss(): void;
}

function listItemActions({
  scope,
  item,
  onSelectTask,
  onDismiss,
}: ItemDetailsDialogProps): (MenuAction | false)[] {
  const { actor, assignees, actions } = scope;
  const canClaim = isUnclaimed(item);
  const canSplit = canClaim && item.quantity > 1;
  const canAssign = canClaim && assignees.length > 1;
  const canUnclaim = item.assigneeId !== null && isOwnerOrOrganizer(actor, item.assigneeId);
  const canManage = canManageItem(actor, item);
  function createPressHandler(action: (item: GearItem) => void): () => void {
    return () => {
      action(item);
      onDismiss();
    };
  }
  return [
    canClaim && {
      label: canSplit ? `Claim all ${item.quantity}` : "Claim",
      icon: claimIcon,
      onPress: createPressHandler(actions.claimItem),
    },
    canSplit && { label: "Bring some", icon: splitIcon, onPress: () => onSelectTask("bringSome") },
    canAssign && {
      label: "Assign to someone",
      icon: assignIcon,
      onPress: () => onSelectTask("assign"),
    },
    canUnclaim && {
      label: "Unclaim",
      icon: unclaimIcon,
      onPress: createPressHandler(actions.unclaimItem),
    },
    (canManage || isBringer(actor, item)) && {
      label: canManage ? "Edit" : "Edit weight and note",
      icon: editIcon,
      onPress: () => onSelectTask("edit"),
    },
    canManage && {
      label: "Delete",
      icon: deleteIcon,
      destructive: true,
      onPress: createPressHandler(() => actions.deleteItems([item])),
    },
  ];
}

export function ItemDetailsDialog(props: ItemDetailsDialogProps): ReactNode {
  const { scope, item, onDismiss } = props;
  return (
    <Dialog title={formatItemTitle(item)} dismissLabel="Close" onDismiss={onDismiss}>
      <Text variant="small" color="quiet">
        {joinDetails([
          item.category,
          formatItemWeight(item, scope.unitSystem),
          isUnclaimed(item) && "Unclaimed",
          item.everyoneBrings && "Everyone brings",
        ])}
      </Text>
      {item.note !== "" && <Text selectable>{item.note}</Text>}
      <PackerList scope={scope} item={item} />
      <ActionList actions={listItemActions(props)} />
    </Dialog>
  );
}

import closeIcon from "@iconify-icons/mdi/close";
import type { GearItem } from "@trailmuster/contract/gear";
import { canManageItem } from "@trailmuster/contract/gearRules";
import { isOwnerOrOrganizer } from "@trailmuster/contract/members";
import { formatCount } from "@trailmuster/contract/pluralize";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/controls/Button";
import { IconButton } from "@/components/controls/IconButton";
import { ConfirmDialog } from "@/components/dialogs/ConfirmDialog";
import { Dialog } from "@/components/dialogs/Dialog";
import { ActionBar } from "@/components/layout/ActionBar";
import { Text } from "@/components/text/Text";
import { spacing } from "@/core/theme";
import { useHardwareBack } from "@/hooks/useHardwareBack";
import { AssigneeList } from "./AssigneeList";
import { formatItems } from "./itemLabels";
import type { GearScope } from "./useGearScope";

// The count and its button fit one line of a 320-point screen up to this scale.
const MAX_HEADING_SCALE = 1.4;

interface SelectionBarProps {
  scope: GearScope;
  /** The items in the current filter. A selected item outside it is left alone. */
  gear: GearItem[];
  selectedIds: ReadonlySet<string>;
  onSelect(itemIds: string[], isSelected: boolean): void;
  onClose(): void;
}

export function SelectionBar({
  scope,
  gear,
  selectedIds,
  onSelect,
  onClose,
}: SelectionBarProps): ReactNode {
  const { actor, actions } = scope;
  const [task, setTask] = useState<"assign" | "delete">();
  useHardwareBack(task === undefined, onClose);

  const selected = gear.filter(({ id }) => selectedIds.has(id));
  const deletable = selected.filter(item => canManageItem(actor, item));
  const assignable = selected.filter(
    item => !item.everyoneBrings && isOwnerOrOrganizer(actor, item.assigneeId ?? actor.memberId),
  );
  const isAllSelected = selected.length === gear.length;
  const formatExcluded = (included: GearItem[]): string =>
    `This leaves out ${formatCount(selected.length - included.length, "item")}`;
  const closeDialog = (): void => setTask(undefined);

  function assignItems(assigneeId: string): void {
    actions.assignItems(assignable, assigneeId);
    onClose();
  }

  function deleteItems(): void {
    actions.deleteItems(deletable);
    onClose();
  }

  return (
    <ActionBar>
      <View style={styles.heading}>
        <IconButton icon={closeIcon} label="Stop selecting" onPress={onClose} />
        <Text
          weight="semibold"
          maxFontSizeMultiplier={MAX_HEADING_SCALE}
          aria-live="polite"
          style={styles.fill}
        >
          {`${selected.length} selected`}
        </Text>
        <Button
          variant="text"
          compact
          maxFontSizeMultiplier={MAX_HEADING_SCALE}
          label={isAllSelected ? "Select none" : "Select all"}
          onPress={() =>
            onSelect(
              gear.map(({ id }) => id),
              !isAllSelected,
            )
          }
        />
      </View>
      <View style={styles.buttons}>
        <Button
          label="Assign"
          disabled={assignable.length === 0}
          onPress={() => setTask("assign")}
          style={styles.fill}
        />
        <Button
          label="Delete"
          variant="destructive"
          disabled={deletable.length === 0}
          onPress={deletable.length < selected.length ? () => setTask("delete") : deleteItems}
          style={styles.fill}
        />
      </View>
      {task === "assign" && assignable.length > 0 && (
        <Dialog
          title={`Who is bringing ${formatItems(assignable)}?`}
          dismissLabel="Cancel"
          onDismiss={closeDialog}
        >
          {assignable.length < selected.length && (
            <Text color="quiet">
              {`${formatExcluded(assignable)} that everyone brings${actor.role === "organizer" ? "" : ", or that someone else has claimed"}.`}
            </Text>
          )}
          <AssigneeList scope={scope} onChoose={assignItems} />
        </Dialog>
      )}
      {task === "delete" && deletable.length > 0 && (
        <ConfirmDialog
          title={`Delete ${formatItems(deletable)}?`}
          message={`${formatExcluded(deletable)} that someone else added.`}
          confirmLabel="Delete"
          destructive
          onConfirm={deleteItems}
          onDismiss={closeDialog}
        />
      )}
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    alignItems: "center",
    marginHorizontal: -spacing.md,
    marginVertical: -spacing.xs,
  },
  buttons: { flexDirection: "row", gap: spacing.sm },
  fill: { flex: 1 },
});

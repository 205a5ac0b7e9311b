import type { GearListColumn } from "@trailmuster/contract/gearLists";
import type { ReactNode } from "react";
import { ChoiceDialog } from "@/components/dialogs/ChoiceDialog";
import { Text } from "@/components/text/Text";
import { joinDetails } from "@/core/joinDetails";
import { COLUMN_CHOICES, type ColumnChoice, findChoice } from "./columnChoices";

// The label is the value, because two choices share a field.
const OPTIONS = COLUMN_CHOICES.map(({ label, hint }) => ({ value: label, label, hint }));

interface ColumnDialogProps {
  name: string;
  column: GearListColumn;
  onChoose(choice: ColumnChoice): void;
  onDismiss(): void;
}

export function ColumnDialog({ name, column, onChoose, onDismiss }: ColumnDialogProps): ReactNode {
  function selectChoice(label: string): void {
    const choice = COLUMN_CHOICES.find(candidate => candidate.label === label);
    if (choice) onChoose(choice);
  }

  return (
    <ChoiceDialog
      title={`What is in “${name}”?`}
      options={OPTIONS}
      value={findChoice(column.field)?.label}
      onSelect={selectChoice}
      onDismiss={onDismiss}
    >
      <Text variant="small" color="quiet" numberOfLines={3}>
        {joinDetails(column.samples)}
      </Text>
    </ChoiceDialog>
  );
}

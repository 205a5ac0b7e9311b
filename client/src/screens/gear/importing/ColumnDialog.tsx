import type { GearListColumn } from "@trailmuster/contract/gearLists";
import type { ReactNode } from "react";
import { Dialog } from "@/components/dialogs/Dialog";
import { CardList } from "@/components/layout/Card";
import { ListRow } from "@/components/lists/ListRow";
import { Text } from "@/components/text/Text";
import { joinDetails } from "@/core/joinDetails";
import { COLUMN_CHOICES, type ColumnChoice, findChoice } from "./columnChoices";

interface ColumnDialogProps {
  name: string;
  column: GearListColumn;
  onChoose(choice: ColumnChoice): void;
  onDismiss(): void;
}

export function ColumnDialog({ name, column, onChoose, onDismiss }: ColumnDialogProps): ReactNode {
  return (
    <Dialog title={`What is in “${name}”?`} dismissLabel="Cancel" onDismiss={onDismiss}>
      <Text variant="small" color="quiet" numberOfLines={3}>
        {joinDetails(column.samples)}
      </Text>
      <CardList>
        {COLUMN_CHOICES.map(choice => (
          <ListRow
            key={choice.label}
            title={choice.label}
            subtitle={choice.hint}
            badge={
              choice === findChoice(column.field) ? { label: "Current", tint: "blue" } : undefined
            }
            trailing={null}
            onPress={() => {
              onChoose(choice);
              onDismiss();
            }}
          />
        ))}
      </CardList>
    </Dialog>
  );
}

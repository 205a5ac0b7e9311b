import type { GearItem } from "@trailmuster/contract/gear";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/controls/Button";
import { Stepper } from "@/components/controls/Stepper";
import { Dialog } from "@/components/dialogs/Dialog";
import { Text } from "@/components/text/Text";
import { spacing } from "@/core/theme";
import { AssigneeList } from "./AssigneeList";
import type { GearScope } from "./useGearScope";

interface ClaimDialogProps {
  scope: GearScope;
  item: GearItem;
  /** Asks who brings the pieces. Otherwise the signed-in user does. */
  isAssigning: boolean;
  onDismiss(): void;
}

export function ClaimDialog({ scope, item, isAssigning, onDismiss }: ClaimDialogProps): ReactNode {
  const [chosenQuantity, setChosenQuantity] = useState(isAssigning ? item.quantity : 1);
  // Another member may take some of the pieces while the dialog is open.
  const quantity = Math.min(chosenQuantity, item.quantity);

  function claimPieces(options?: { quantity: number; assigneeId?: string }): void {
    scope.actions.claimItem(item, options);
    onDismiss();
  }

  return (
    <Dialog
      title={isAssigning ? "Who is bringing it?" : "How many will you bring?"}
      dismissLabel="Cancel"
      onDismiss={onDismiss}
      actions={
        <>
          {!isAssigning && quantity < item.quantity && (
            <Button variant="outlined" label={`All ${item.quantity}`} onPress={claimPieces} />
          )}
          {!isAssigning && (
            <Button label={`Bring ${quantity}`} onPress={() => claimPieces({ quantity })} />
          )}
        </>
      }
    >
      <View style={styles.pieces}>
        <Text color="quiet" style={styles.name}>
          {item.name}
        </Text>
        {item.quantity > 1 && (
          <Stepper
            label="pieces"
            value={quantity}
            min={1}
            max={item.quantity}
            formatValue={value => `${value} of ${item.quantity}`}
            onChange={setChosenQuantity}
          />
        )}
      </View>
      {isAssigning && (
        <AssigneeList
          scope={scope}
          onChoose={assigneeId => claimPieces({ quantity, assigneeId })}
        />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  pieces: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.md },
  name: { flexGrow: 1, flexShrink: 1 },
});

import minusIcon from "@iconify-icons/mdi/minus";
import plusIcon from "@iconify-icons/mdi/plus";
import type { GearItem } from "@trailmuster/contract/gear";
import { formatTotalWeight } from "@trailmuster/contract/weight";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/components/controls/Button";
import { IconButton } from "@/components/controls/IconButton";
import { Dialog } from "@/components/dialogs/Dialog";
import { Avatar } from "@/components/images/Avatar";
import { Card, CardList } from "@/components/layout/Card";
import { ListRow } from "@/components/lists/ListRow";
import { Text } from "@/components/text/Text";
import { spacing } from "@/core/theme";
import { useIsTextLarge } from "@/hooks/useIsTextLarge";
import { useTripField } from "@/hooks/useTrips";
import { sumWeightByAssignee } from "./gearWeight";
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
  const hasAvatars = !useIsTextLarge();
  const gramsByAssignee = sumWeightByAssignee(useTripField(scope.tripId, "gear") ?? []);

  function claimFor(assigneeId?: string): void {
    scope.actions.claimItem(item, { quantity, assigneeId });
    onDismiss();
  }

  return (
    <Dialog
      title={isAssigning ? "Who is bringing it?" : "How many will you bring?"}
      onDismiss={onDismiss}
      actions={
        <>
          <Button variant="text" label="Cancel" onPress={onDismiss} />
          {!isAssigning && <Button label={`Bring ${quantity}`} onPress={claimFor} />}
        </>
      }
    >
      <Text color="quiet">{item.name}</Text>
      {item.quantity > 1 && (
        <Card style={styles.stepper}>
          <IconButton
            icon={minusIcon}
            label="Fewer"
            disabled={quantity === 1}
            onPress={() => setChosenQuantity(quantity - 1)}
          />
          <Text variant="title" aria-live="polite">{`${quantity} of ${item.quantity}`}</Text>
          <IconButton
            icon={plusIcon}
            label="More"
            disabled={quantity === item.quantity}
            onPress={() => setChosenQuantity(quantity + 1)}
          />
        </Card>
      )}
      {isAssigning && (
        <CardList>
          {scope.crew.map(member => {
            const grams = gramsByAssignee.get(member.id);
            return (
              <ListRow
                key={member.id}
                title={member.displayName}
                subtitle={
                  grams ? `Carries ${formatTotalWeight(grams, scope.unitSystem)}` : undefined
                }
                leading={hasAvatars && <Avatar person={member} />}
                onPress={() => claimFor(member.id)}
              />
            );
          })}
        </CardList>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    padding: spacing.sm,
  },
});

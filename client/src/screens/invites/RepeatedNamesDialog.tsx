import type { ReactNode } from "react";
import { Button } from "@/components/controls/Button";
import { Dialog } from "@/components/dialogs/Dialog";
import { Text } from "@/components/text/Text";

interface RepeatedNamesDialogProps {
  names: string[];
  onSendAgain(): void;
  onCreateNew(): void;
  onDismiss(): void;
}

/** A name alone cannot tell a second code for one person from a second person, so the user is asked. */
export function RepeatedNamesDialog({
  names,
  onSendAgain,
  onCreateNew,
  onDismiss,
}: RepeatedNamesDialogProps): ReactNode {
  return (
    <Dialog
      title={`Already invited: ${names.join(", ")}`}
      onDismiss={onDismiss}
      actions={
        <>
          <Button
            variant="text"
            label={names.length === 1 ? "Someone else" : "Other people"}
            onPress={onCreateNew}
          />
          <Button label="Send again" onPress={onSendAgain} />
        </>
      }
    >
      <Text color="quiet">
        Sending again replaces the earlier code. Someone else with the same name gets an invite of
        their own.
      </Text>
    </Dialog>
  );
}

import inviteIcon from "@iconify-icons/mdi/account-plus-outline";
import sendIcon from "@iconify-icons/mdi/send-outline";
import type { ReactNode } from "react";
import { Dialog } from "@/components/dialogs/Dialog";
import { ActionList } from "@/components/lists/ActionList";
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
      dismissLabel="Cancel"
      onDismiss={onDismiss}
    >
      <Text color="quiet">
        Sending again replaces the earlier code. Someone else with the same name gets an invite of
        their own.
      </Text>
      <ActionList
        actions={[
          { label: "Send again", icon: sendIcon, onPress: onSendAgain },
          {
            label: names.length === 1 ? "Invite someone else" : "Invite other people",
            icon: inviteIcon,
            onPress: onCreateNew,
          },
        ]}
      />
    </Dialog>
  );
}

import type { GearItem } from "@trailmuster/contract/gear";
import { type ReactNode, useState } from "react";
import { ClaimDialog } from "./ClaimDialog";
import { isUnclaimed } from "./checklistRows";
import { GearFormDialog } from "./GearFormDialog";
import { pickEditedFields, toGearFormValues } from "./gearForm";
import { ItemDetailsDialog, type ItemTask } from "./ItemDetailsDialog";
import type { GearScope } from "./useGearScope";

interface GearItemDialogsProps {
  scope: GearScope;
  item: GearItem;
  onDismiss(): void;
}

function EditItemDialog({ scope, item, onDismiss }: GearItemDialogsProps): ReactNode {
  const { unitSystem, actions } = scope;
  // Edits that arrive while the form is open are neither reverted nor counted as seen.
  const [original] = useState(item);
  const initialValues = toGearFormValues(original, unitSystem);
  return (
    <GearFormDialog
      scope={scope}
      title="Edit item"
      submitLabel="Save"
      initialValues={initialValues}
      onSubmit={(fields, values) =>
        actions.editItem(original, pickEditedFields(fields, values, initialValues))
      }
      onDismiss={onDismiss}
    />
  );
}

/** Shows an item's details, then the dialog of the task that is chosen there. */
export function GearItemDialogs(props: GearItemDialogsProps): ReactNode {
  const [task, setTask] = useState<ItemTask>();
  if (task === "edit") return <EditItemDialog {...props} />;
  // If another member claims the item meanwhile, the details return and show who.
  if (task && isUnclaimed(props.item))
    return <ClaimDialog {...props} isAssigning={task === "assign"} />;
  return <ItemDetailsDialog {...props} onSelectTask={setTask} />;
}

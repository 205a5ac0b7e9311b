import type { GearFields, GearItem } from "@trailmuster/contract/gear";
import { canManageItem } from "@trailmuster/contract/gearRules";
import { formatCount } from "@trailmuster/contract/pluralize";
import { type ReactNode, useState } from "react";
import { GearFormDialog } from "./GearFormDialog";
import { type GearFormValues, pickEditedFields, toGearFormValues } from "./gearForm";
import type { GearScope } from "./useGearScope";

interface EditItemDialogProps {
  scope: GearScope;
  /** May be deleted while the form is open. */
  item: GearItem;
  onDismiss(): void;
}

/** Returns what switching "Everyone brings" would erase, if anything. */
function describeSwitchLoss(item: GearItem, { actor, getName }: GearScope): string | undefined {
  if (item.deleted) return undefined;
  if (item.assigneeId === actor.memberId) return `This ends your claim on ${item.name}.`;
  if (item.assigneeId)
    return `${getName(item.assigneeId)} has claimed ${item.name}. This ends that claim, and tells them.`;
  if (item.packedBy.length === 0) return undefined;
  return `This clears ${formatCount(item.packedBy.length, "tick")}, and leaves ${item.name} unclaimed.`;
}

export function EditItemDialog({ scope, item, onDismiss }: EditItemDialogProps): ReactNode {
  const { actor, unitSystem, actions } = scope;
  // Edits that arrive while the form is open are neither reverted nor counted as seen.
  const [original] = useState(item);
  const initialValues = toGearFormValues(original, unitSystem);

  async function saveItem(fields: GearFields, values: GearFormValues): Promise<boolean> {
    if (item.deleted) return (await actions.addItem(fields)) !== null;
    const displayed = { ...original, assigneeId: item.assigneeId };
    return actions.editItem(displayed, pickEditedFields(fields, values, initialValues));
  }

  const isBringerForm = !canManageItem(actor, original);
  return (
    <GearFormDialog
      scope={scope}
      title={isBringerForm ? original.name : "Edit item"}
      submitLabel={item.deleted ? "Add it again" : "Save"}
      initialValues={initialValues}
      isBringerForm={isBringerForm}
      notice={
        item.deleted ? "This item was taken off the list while you were editing it." : undefined
      }
      switchWarning={describeSwitchLoss(item, scope)}
      onSubmit={saveItem}
      onDismiss={onDismiss}
    />
  );
}

import type { GearFields } from "@trailmuster/contract/gear";
import { memo, type ReactNode, useState } from "react";
import type { AddedItem } from "./GearChecklist";
import { GearFormDialog } from "./GearFormDialog";
import { EMPTY_GEAR_FORM, type GearFormValues } from "./gearForm";
import { QuickAddBar } from "./QuickAddBar";
import { useGearForm } from "./useGearForm";
import type { GearScope } from "./useGearScope";

interface QuickAddProps {
  scope: GearScope;
  isOpen: boolean;
  onAdded(item: AddedItem): void;
  onClose(): void;
}

/** The form lives here, so that typed text survives closing the bar. */
export const QuickAdd = memo(function QuickAdd({
  scope,
  isOpen,
  onAdded,
  onClose,
}: QuickAddProps): ReactNode {
  const [dialogValues, setDialogValues] = useState<GearFormValues>();
  const form = useGearForm(EMPTY_GEAR_FORM, scope.unitSystem);

  async function addItem(fields: GearFields): Promise<boolean> {
    // Cleared before the write, so that it cannot erase the start of the next name.
    form.resetField("name");
    const id = await scope.actions.addItem(fields);
    if (id) onAdded({ id, category: fields.category });
    else form.setValue("name", fields.name);
    return id !== null;
  }

  if (!isOpen) return null;
  return (
    <>
      <QuickAddBar
        tripId={scope.tripId}
        form={form}
        onSubmit={form.handleSubmit(addItem)}
        onShowDetails={() => setDialogValues(form.getValues())}
        onClose={onClose}
      />
      {dialogValues && (
        <GearFormDialog
          scope={scope}
          title="New item"
          submitLabel="Add"
          initialValues={dialogValues}
          onSubmit={addItem}
          onDismiss={() => setDialogValues(undefined)}
        />
      )}
    </>
  );
});

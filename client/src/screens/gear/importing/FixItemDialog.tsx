import type { GearFields } from "@trailmuster/contract/gear";
import type { ReactNode } from "react";
import { GearFormDialog } from "../GearFormDialog";
import { pickEditedFields, toGearFormValues } from "../gearForm";
import type { GearScope } from "../useGearScope";

interface FixItemDialogProps {
  scope: GearScope;
  item: GearFields;
  /** Receives only the edited fields, so that the others follow a later choice of columns. */
  onFix(fields: Partial<GearFields>): void;
  onDismiss(): void;
}

export function FixItemDialog({ scope, item, onFix, onDismiss }: FixItemDialogProps): ReactNode {
  const initialValues = toGearFormValues(item, scope.unitSystem);
  return (
    <GearFormDialog
      scope={scope}
      title="Edit row"
      submitLabel="Done"
      initialValues={initialValues}
      onSubmit={async (fields, values) => {
        onFix(pickEditedFields(fields, values, initialValues));
        return true;
      }}
      onDismiss={onDismiss}
    />
  );
}

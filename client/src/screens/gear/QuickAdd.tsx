import plusIcon from "@iconify-icons/mdi/plus";
import type { GearFields } from "@trailmuster/contract/gear";
import { memo, type ReactNode, useState } from "react";
import { FloatingButton } from "@/components/controls/FloatingButton";
import type { AddedItem } from "./GearChecklist";
import { GearFormDialog } from "./GearFormDialog";
import { EMPTY_GEAR_FORM } from "./gearForm";
import { QuickAddBar } from "./QuickAddBar";
import { useGearForm } from "./useGearForm";
import type { GearScope } from "./useGearScope";

interface QuickAddProps {
  scope: GearScope;
  onAdded(item: AddedItem): void;
}

/** The form lives here, so that typed text survives closing the bar. */
export const QuickAdd = memo(function QuickAdd({ scope, onAdded }: QuickAddProps): ReactNode {
  const [mode, setMode] = useState<"closed" | "bar" | "dialog">("closed");
  const form = useGearForm(EMPTY_GEAR_FORM, scope.unitSystem);

  async function addItem(fields: GearFields): Promise<boolean> {
    // Cleared before the write, so that it cannot erase the start of the next name.
    form.resetField("name");
    const [id] = (await scope.actions.addItems([fields])) ?? [];
    if (id) onAdded({ id, category: fields.category });
    else form.setValue("name", fields.name);
    return id !== undefined;
  }

  if (mode === "closed") {
    return <FloatingButton label="Add item" icon={plusIcon} onPress={() => setMode("bar")} />;
  }
  return (
    <>
      <QuickAddBar
        tripId={scope.tripId}
        form={form}
        onSubmit={form.handleSubmit(addItem)}
        onShowDetails={() => setMode("dialog")}
        onClose={() => setMode("closed")}
      />
      {mode === "dialog" && (
        <GearFormDialog
          scope={scope}
          title="New item"
          submitLabel="Add"
          initialValues={form.getValues()}
          onSubmit={addItem}
          onDismiss={() => setMode("bar")}
        />
      )}
    </>
  );
});

import { type ReactNode, useEffect, useEffectEvent } from "react";
import { UnsavedChangesGuard } from "@/components/forms/UnsavedChangesGuard";
import { useGoBack } from "@/hooks/useGoBack";

/** Guards a form's unsaved input, and closes its screen once `isSaved`. */
export function FormExit({ isDirty, isSaved }: { isDirty: boolean; isSaved: boolean }): ReactNode {
  const closeScreen = useEffectEvent(useGoBack());
  useEffect(() => {
    if (isSaved) closeScreen();
  }, [isSaved]);
  return <UnsavedChangesGuard isDirty={isDirty && !isSaved} />;
}

import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useUnloadWarning } from "@/hooks/useUnloadWarning";
import { ConfirmDialog } from "../dialogs/ConfirmDialog";

/**
 * Asks for confirmation before the screen closes while `isDirty`. To close after a save, render
 * with `isDirty` false and navigate in an effect.
 */
export function UnsavedChangesGuard({ isDirty }: { isDirty: boolean }): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty, ({ data }) => setBlockedAction(data.action));
  useUnloadWarning(isDirty);
  if (!blockedAction) return null;
  return (
    <ConfirmDialog
      title="Discard changes?"
      message="What you entered hasn't been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      destructive
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onDismiss={() => setBlockedAction(null)}
    />
  );
}

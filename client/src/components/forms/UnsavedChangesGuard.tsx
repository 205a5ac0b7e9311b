import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useUnloadWarning } from "@/hooks/useUnloadWarning";
import { DiscardChangesDialog } from "../dialogs/DiscardChangesDialog";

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
    <DiscardChangesDialog
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onDismiss={() => setBlockedAction(null)}
    />
  );
}

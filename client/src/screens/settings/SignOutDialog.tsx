import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { ConfirmDialog } from "@/components/dialogs/ConfirmDialog";
import { formatCount } from "@/core/pluralize";
import { useSyncStatus } from "@/hooks/useSync";
import { useSignOut } from "./useSignOut";

export function SignOutDialog({ onDismiss }: { onDismiss(): void }): ReactNode {
  const { pendingCount, refusedCount } = useSyncStatus();
  const signOut = useMutation({ mutationFn: useSignOut() });
  const unsentCount = pendingCount + refusedCount;
  const hasUnsentChanges = unsentCount > 0;
  return (
    <ConfirmDialog
      title="Sign out?"
      message={
        hasUnsentChanges
          ? `You have ${formatCount(unsentCount, "unsent change")}, which will be lost if you sign out now.`
          : "Your trips stay in your account and are removed from this device. You'll need a connection to sign in again."
      }
      confirmLabel={hasUnsentChanges ? "Sign out anyway" : "Sign out"}
      destructive={hasUnsentChanges}
      request={signOut}
      onConfirm={signOut.mutate}
      onDismiss={onDismiss}
    />
  );
}

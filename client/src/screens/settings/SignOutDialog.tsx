import { useMutation } from "@tanstack/react-query";
import { formatCount } from "@trailmuster/contract/pluralize";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { ConfirmDialog } from "@/components/dialogs/ConfirmDialog";
import { useEngine } from "@/contexts/SessionContext";
import { useSignOut } from "./useSignOut";

export function SignOutDialog({ onDismiss }: { onDismiss(): void }): ReactNode {
  const { changeCount, draftCount } = useAtomValue(useEngine().unsentInput);
  const signOut = useMutation({ mutationFn: useSignOut() });
  const losses = [
    changeCount > 0 && formatCount(changeCount, "unsent change"),
    draftCount > 0 && formatCount(draftCount, "draft message"),
  ].filter(Boolean);
  const hasUnsentInput = losses.length > 0;
  return (
    <ConfirmDialog
      title="Sign out?"
      message={
        hasUnsentInput
          ? `You have ${losses.join(" and ")}, which will be lost if you sign out now.`
          : "Your trips stay in your account and are removed from this device. You'll need a connection to sign in again."
      }
      confirmLabel={hasUnsentInput ? "Sign out anyway" : "Sign out"}
      destructive={hasUnsentInput}
      request={signOut}
      onConfirm={signOut.mutate}
      onDismiss={onDismiss}
    />
  );
}

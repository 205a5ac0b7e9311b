import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { ConfirmDialog } from "@/components/dialogs/ConfirmDialog";
import { useApi } from "@/hooks/useApi";
import { deleteAccount } from "@/services/api/account";
import { useSignOut } from "./useSignOut";

const MESSAGE = [
  "Your profile, messages, files, lottery entries and watchlist are erased, and you leave every trip. Your costs stay with the crew. This can't be undone.",
  "Each trip you organize passes to its longest-standing member, or is deleted if nobody else on it has an account.",
].join("\n\n");

export function DeleteAccountDialog({ onDismiss }: { onDismiss(): void }): ReactNode {
  const api = useApi();
  const signOut = useSignOut();
  const deletion = useMutation({
    mutationFn: () => deleteAccount(api),
    onSuccess: () => signOut("accountDeleted"),
  });
  return (
    <ConfirmDialog
      title="Delete your account?"
      message={MESSAGE}
      confirmLabel="Delete my account"
      destructive
      request={deletion}
      onConfirm={deletion.mutate}
      onDismiss={onDismiss}
    />
  );
}

import type { ReactNode } from "react";
import { Button } from "@/components/controls/Button";
import { Dialog } from "@/components/dialogs/Dialog";
import { Text } from "@/components/text/Text";
import { useOpenLegalPage } from "@/hooks/useOpenLegalPage";
import { useProfile } from "@/hooks/useSession";
import { useSync, useSyncStatus } from "@/hooks/useSync";

/**
 * Asks someone who signed in without accepting the terms. It waits for a connection, because the
 * terms cannot be read without one and a saved trip must open regardless.
 */
export function TermsDialog({ onDecline }: { onDecline(): void }): ReactNode {
  const { hasAcceptedTerms } = useProfile();
  const { isOnline } = useSyncStatus();
  const { submit } = useSync();
  const openTerms = useOpenLegalPage("terms");
  if (hasAcceptedTerms || !isOnline) return null;
  return (
    <Dialog
      title="Terms of use"
      dismissLabel="Open Settings"
      onDismiss={onDecline}
      actions={
        <Button
          label="Accept"
          onPress={() => submit({ type: "preferences.edit", patch: { hasAcceptedTerms: true } })}
        />
      }
    >
      <Text color="quiet">
        In short: be decent to your crew, and post nothing abusive or unlawful. If you'd rather not
        accept, you can download your data or delete your account in Settings.
      </Text>
      <Button variant="outlined" label="Read the terms" onPress={openTerms} />
    </Dialog>
  );
}

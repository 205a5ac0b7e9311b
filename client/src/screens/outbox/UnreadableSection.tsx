import { type ReactNode, useState } from "react";
import { Button } from "@/components/controls/Button";
import { ConfirmDialog } from "@/components/dialogs/ConfirmDialog";
import { Card } from "@/components/layout/Card";
import { Section } from "@/components/layout/Section";
import { Text } from "@/components/text/Text";
import { useSync } from "@/hooks/useSync";
import type { UnreadableSubmission } from "@/sync/outbox/unreadable";

const EXPLANATIONS = {
  readFailure:
    "This device can't read a saved change right now. It will be sent as soon as it can be, so don't enter it again. Your other changes wait behind it.",
  newerVersion:
    "A change was made with a newer version of Trailmuster, and will be sent once you update. Later changes to that trip wait behind it.",
  damaged: "A change was damaged on this device and can't be sent. Check your latest edits.",
} as const;

export function UnreadableSection({
  unreadables,
}: {
  unreadables: readonly UnreadableSubmission[];
}): ReactNode {
  const { cancel } = useSync();
  const [discardId, setDiscardId] = useState<string | null>(null);
  const discarding = unreadables.find(({ id }) => id === discardId);
  return (
    <Section title="Can't be read">
      {unreadables.map(({ id, cause }) => (
        <Card key={id} padded>
          <Text>{EXPLANATIONS[cause]}</Text>
          <Button variant="text" compact label="Discard" onPress={() => setDiscardId(id)} />
        </Card>
      ))}
      {discarding && (
        <ConfirmDialog
          title="Discard this change?"
          message="It won't be sent, and there is no way to see what it was."
          confirmLabel="Discard"
          cancelLabel="Keep"
          destructive
          onConfirm={() => cancel(discarding.id)}
          onDismiss={() => setDiscardId(null)}
        />
      )}
    </Section>
  );
}

import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { CardList } from "@/components/Card";
import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { ScrollContent } from "@/components/ScrollContent";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import { useNow } from "@/hooks/useNow";
import { useOutbox, useSync, useSyncStatus } from "@/hooks/useSync";
import type { OutboxEntry } from "@/sync/outbox/entry";
import { getTypedText } from "./changeText";
import { DiscardDialog } from "./DiscardDialog";
import { OutboxRow } from "./OutboxRow";

export function OutboxScreen(): ReactNode {
  const { waiting, refused } = useOutbox();
  const { cancel, refresh } = useSync();
  const { isOnline } = useSyncStatus();
  const retry = useMutation({ mutationFn: refresh });
  const nowMs = useNow();
  const [discardIds, setDiscardIds] = useState<string[]>([]);
  // The dialog closes by itself if its change goes through meanwhile.
  const discardEntries = [...refused, ...waiting].filter(({ id }) => discardIds.includes(id));

  function discardAll(entries: OutboxEntry[]): void {
    for (const { id } of entries) cancel(id);
  }

  function requestDiscard(entries: OutboxEntry[]): void {
    const losesNothing = entries.every(
      ({ state, change }) => state.status === "refused" && getTypedText(change) === "",
    );
    if (losesNothing) discardAll(entries);
    else setDiscardIds(entries.map(({ id }) => id));
  }

  function renderEntries(entries: OutboxEntry[]): ReactNode {
    return (
      <CardList>
        {entries.map(entry => (
          <OutboxRow
            key={entry.id}
            entry={entry}
            nowMs={nowMs}
            onDiscard={() => requestDiscard([entry])}
          />
        ))}
      </CardList>
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Unsent changes" />
      <ScrollContent>
        {refused.length > 0 && (
          <Section
            title="Didn't go through"
            action={
              refused.length > 1
                ? { label: "Discard all", onPress: () => requestDiscard(refused) }
                : undefined
            }
          >
            {renderEntries(refused)}
          </Section>
        )}
        {waiting.length > 0 && (
          <Section
            title="Waiting for signal"
            action={{ label: retry.isPending ? "Trying…" : "Try now", onPress: retry.mutate }}
          >
            <Text variant="small" color="quiet" aria-live="polite">
              {retry.isSuccess && !isOnline && "Still no connection. "}
              These are saved on this device. They go out in order once the app is open with signal.
            </Text>
            {renderEntries(waiting)}
          </Section>
        )}
        {refused.length + waiting.length === 0 && (
          <EmptyState
            title="All caught up"
            message="Changes you make without signal wait here until they can be sent."
          />
        )}
      </ScrollContent>
      {discardEntries.length > 0 && (
        <DiscardDialog
          entries={discardEntries}
          onConfirm={() => discardAll(discardEntries)}
          onDismiss={() => setDiscardIds([])}
        />
      )}
    </Screen>
  );
}

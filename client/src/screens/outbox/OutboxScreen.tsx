import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { EmptyState } from "@/components/feedback/EmptyState";
import { CardList } from "@/components/layout/Card";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { Section } from "@/components/layout/Section";
import { Text } from "@/components/text/Text";
import { useNow } from "@/hooks/useNow";
import { useOutbox, useSync, useSyncStatus, useUnreadableSubmissions } from "@/hooks/useSync";
import { getTypedText } from "@/sync/changes";
import { listDependents } from "@/sync/outbox/dependents";
import { isUnanswered, type Submission } from "@/sync/outbox/submission";
import { DiscardDialog } from "./DiscardDialog";
import { OutboxRow } from "./OutboxRow";
import { UnreadableSection } from "./UnreadableSection";

export function OutboxScreen(): ReactNode {
  const { waiting, refused } = useOutbox();
  const unreadables = useUnreadableSubmissions();
  const { cancel, refresh } = useSync();
  const { isOnline } = useSyncStatus();
  const retry = useMutation({ mutationFn: refresh });
  const nowMs = useNow();
  const [discardIds, setDiscardIds] = useState<string[]>([]);
  // The dialog closes by itself if its change goes through meanwhile.
  const discardSubmissions = [...refused, ...waiting].filter(({ id }) => discardIds.includes(id));

  function discardAll(submissions: Submission[]): void {
    for (const { id } of submissions) cancel(id);
  }

  function requestDiscard(submissions: Submission[]): void {
    const losesNothing = submissions.every(
      ({ state, change }) => state.status === "refused" && getTypedText(change) === "",
    );
    if (losesNothing) discardAll(submissions);
    else setDiscardIds(submissions.map(({ id }) => id));
  }

  function renderSubmissions(submissions: Submission[]): ReactNode {
    return (
      <CardList>
        {submissions.map(submission => (
          <OutboxRow
            key={submission.id}
            submission={submission}
            nowMs={nowMs}
            onDiscard={() => requestDiscard([submission])}
          />
        ))}
      </CardList>
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Unsent changes" />
      <ScrollContent>
        {unreadables.length > 0 && <UnreadableSection unreadables={unreadables} />}
        {refused.length > 0 && (
          <Section
            title="Didn't go through"
            action={
              refused.length > 1
                ? { label: "Discard all", onPress: () => requestDiscard(refused) }
                : undefined
            }
          >
            {renderSubmissions(refused)}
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
            {renderSubmissions(waiting)}
          </Section>
        )}
        {unreadables.length + refused.length + waiting.length === 0 && (
          <EmptyState
            title="All caught up"
            message="Changes you make without signal wait here until they can be sent."
          />
        )}
      </ScrollContent>
      {discardSubmissions.length > 0 && (
        <DiscardDialog
          submissions={discardSubmissions}
          dependents={discardSubmissions
            .filter(isUnanswered)
            .flatMap(root => listDependents(waiting, root))}
          onConfirm={() => discardAll(discardSubmissions)}
          onDismiss={() => setDiscardIds([])}
        />
      )}
    </Screen>
  );
}

import { formatTimestamp } from "@trailmuster/contract/dates";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/controls/Button";
import { Decoration } from "@/components/images/Decoration";
import { IconTile } from "@/components/images/IconTile";
import { Text } from "@/components/text/Text";
import { joinDetails } from "@/core/joinDetails";
import { spacing } from "@/core/theme";
import { useCopyText } from "@/hooks/useCopyText";
import { getDefinition, getTypedText } from "@/sync/changes";
import { describeSubmission, type Submission } from "@/sync/outbox/submission";
import { RetryButton } from "./RetryButton";

const PREVIEW_LINE_COUNT = 4;

interface OutboxRowProps {
  submission: Submission;
  nowMs: number;
  onDiscard(): void;
}

export function OutboxRow({ submission, nowMs, onDiscard }: OutboxRowProps): ReactNode {
  const copyText = useCopyText();
  const { change, labels, state, createdAt } = submission;
  const title = describeSubmission(submission);
  const subtitle = joinDetails([formatTimestamp(createdAt, nowMs), labels.tripName]);
  const typedText = getTypedText(change);
  const isTextRepeated = title === `Add ${typedText}` || typedText === labels.tripName;
  return (
    <View role="group" aria-label={title} style={styles.row}>
      <Decoration>
        <IconTile
          icon={getDefinition(change).icon}
          tint={state.status === "refused" ? "red" : "neutral"}
        />
      </Decoration>
      <View style={styles.content}>
        <Text weight="medium">{title}</Text>
        <Text variant="caption" color="quiet">
          {subtitle}
        </Text>
        {typedText !== "" && !isTextRepeated && (
          <Text variant="small" numberOfLines={PREVIEW_LINE_COUNT} style={styles.detail}>
            {typedText}
          </Text>
        )}
        {state.status === "refused" && (
          <Text variant="small" weight="medium" color="error" style={styles.detail}>
            {state.reason}
          </Text>
        )}
        <View style={styles.actions}>
          {state.status === "refused" && "tripId" in change && getDefinition(change).buildRetry && (
            <RetryButton changeId={submission.id} change={change} />
          )}
          {typedText !== "" && (
            <Button variant="text" compact label="Copy" onPress={() => copyText(typedText)} />
          )}
          <Button variant="text" compact label="Discard" onPress={onDiscard} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  content: { flex: 1 },
  detail: { marginTop: spacing.sm },
  actions: { flexDirection: "row", flexWrap: "wrap", marginLeft: -spacing.md },
});

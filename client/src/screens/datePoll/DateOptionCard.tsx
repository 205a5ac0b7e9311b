import deleteIcon from "@iconify-icons/mdi/trash-can-outline";
import { DATE_ANSWERS } from "@trailmuster/contract/datePolls";
import { countTripDays, formatDateRange } from "@trailmuster/contract/dates";
import { isOwnerOrOrganizer } from "@trailmuster/contract/members";
import { formatCount } from "@trailmuster/contract/pluralize";
import { format, parseISO } from "date-fns";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/controls/Button";
import { OverflowMenu } from "@/components/controls/OverflowMenu";
import { SegmentedControl } from "@/components/controls/SegmentedControl";
import { ConfirmDialog } from "@/components/dialogs/ConfirmDialog";
import { Badge } from "@/components/feedback/Badge";
import { PendingMark } from "@/components/feedback/PendingMark";
import { Card } from "@/components/layout/Card";
import { Text } from "@/components/text/Text";
import { DATE_ANSWER_LABELS, type OptionTally } from "@/core/datePoll";
import { getMemberNames } from "@/core/members";
import { formatMemberList } from "@/core/nameList";
import { spacing } from "@/core/theme";
import { useSync } from "@/hooks/useSync";
import { useUndoableSubmit } from "@/hooks/useUndoableSubmit";
import { useTripEdit } from "@/screens/plan/useTripEdit";
import type { TripView } from "@/sync/views";
import { VoteBreakdown } from "./VoteBreakdown";

const ANSWER_OPTIONS = DATE_ANSWERS.map(value => ({ value, label: DATE_ANSWER_LABELS[value] }));

function describePick({ voters }: OptionTally, view: TripView): string {
  const sentences = [
    "These become the trip's dates.",
    voters.no.length > 0 && `They don't work for ${formatMemberList(voters.no, view)}.`,
    voters.unanswered.length > 0 &&
      `There's no answer yet from ${formatMemberList(voters.unanswered, view)}.`,
  ];
  return sentences.filter(Boolean).join(" ");
}

interface DateOptionCardProps {
  tally: OptionTally;
  isLeading: boolean;
  view: TripView;
  nowMs: number;
}

export function DateOptionCard({ tally, isLeading, view, nowMs }: DateOptionCardProps): ReactNode {
  const { id: optionId, tripId, startDate, endDate, createdBy } = tally.option;
  const { submit } = useSync();
  const submitWithUndo = useUndoableSubmit();
  const { editTrip, movePlanDialog } = useTripEdit(tripId);
  const [isPicking, setIsPicking] = useState(false);
  const dates = { startDate, endDate, datesTentative: false };
  const rangeText = formatDateRange(startDate, endDate, nowMs);
  const weekdays = [...new Set([startDate, endDate])].map(date => format(parseISO(date), "EEEE"));

  function pickDates(): void {
    setIsPicking(false);
    editTrip(dates);
  }

  function removeOption(): void {
    submitWithUndo({ type: "dateOption.remove", tripId, optionId }, `Removed ${rangeText}`);
  }

  return (
    <Card padded role="group" aria-label={rangeText}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <View style={styles.titleRow}>
            <Text role="heading" aria-level={2} weight="semibold">
              {rangeText}
            </Text>
            {tally.isChosen && <Badge label="The trip's dates" tint="green" />}
            {isLeading && <Badge label="Best so far" tint="blue" />}
          </View>
          <Text variant="caption" color="quiet">
            {weekdays.join(" – ")} · {formatCount(countTripDays(dates), "day")}
          </Text>
        </View>
        {isOwnerOrOrganizer(view.actor, createdBy) && (
          <OverflowMenu
            label={`Options for ${rangeText}`}
            actions={[
              {
                label: "Remove these dates",
                icon: deleteIcon,
                destructive: true,
                onPress: removeOption,
              },
            ]}
          />
        )}
      </View>
      <SegmentedControl
        label={`Your answer for ${rangeText}`}
        options={ANSWER_OPTIONS}
        value={tally.ownAnswer}
        onChange={answer => submit({ type: "dateVote.save", tripId, optionId, answer })}
      />
      <VoteBreakdown voters={tally.voters} names={getMemberNames(view.members)} />
      {view.pendingIds.has(optionId) && <PendingMark />}
      {view.actor.role === "organizer" && !tally.isChosen && (
        <Button
          variant="outlined"
          compact
          label="Pick these dates"
          onPress={() => setIsPicking(true)}
        />
      )}
      {isPicking && (
        <ConfirmDialog
          title={`Go ${rangeText}?`}
          message={describePick(tally, view)}
          confirmLabel="Set the dates"
          onConfirm={pickDates}
          onDismiss={() => setIsPicking(false)}
        />
      )}
      {movePlanDialog}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", marginRight: -spacing.md },
  titles: { flex: 1, gap: 2 },
  // As tall as a badge, so that the answers below do not move when one appears.
  titleRow: {
    minHeight: 24,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.sm,
  },
});

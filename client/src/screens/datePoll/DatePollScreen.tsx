import plusIcon from "@iconify-icons/mdi/plus";
import { type DateRange, isSameRange } from "@trailmuster/contract/datePolls";
import { formatTripDates, getLocalDate } from "@trailmuster/contract/dates";
import { COUNT_LIMITS } from "@trailmuster/contract/limits";
import { randomUUID } from "expo-crypto";
import { type ReactNode, useState } from "react";
import { DateRangeDialog } from "@/components/calendar/DateRangeDialog";
import { Button } from "@/components/controls/Button";
import { EmptyState } from "@/components/feedback/EmptyState";
import { SyncBanner } from "@/components/feedback/SyncBanner";
import { ActionBar } from "@/components/layout/ActionBar";
import { HighlightCard } from "@/components/layout/HighlightCard";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { TripGate } from "@/components/layout/TripGate";
import { Text } from "@/components/text/Text";
import { findLeadingTally, summarizeDatePoll, tallyDateOptions } from "@/core/datePoll";
import { formatMemberList } from "@/core/nameList";
import type { ScreenProps } from "@/core/routes";
import { useNow } from "@/hooks/useNow";
import { useRefreshControl } from "@/hooks/useRefreshControl";
import { useSync } from "@/hooks/useSync";
import type { TripView } from "@/sync/views";
import { DateOptionCard } from "./DateOptionCard";

const TITLE = "Which dates work?";

function ProposeButton({ view: { trip, dateOptions } }: { view: TripView }): ReactNode {
  const { submit } = useSync();
  const today = getLocalDate(useNow());
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const likelyDate = dateOptions.at(-1)?.endDate ?? trip.startDate;

  /** Proposing dates answers Yes to them, also when someone has already proposed the same. */
  async function proposeDates(range: DateRange): Promise<void> {
    setIsDialogOpen(false);
    const existing = dateOptions.find(option => isSameRange(option, range));
    const key = { tripId: trip.id, optionId: existing?.id ?? randomUUID() };
    if (existing || (await submit({ type: "dateOption.add", ...key, ...range }))) {
      await submit({ type: "dateVote.save", ...key, answer: "yes" });
    }
  }

  if (dateOptions.length >= COUNT_LIMITS.dateOptionsPerTrip) {
    return (
      <Text variant="small" color="quiet">
        A trip can have {COUNT_LIMITS.dateOptionsPerTrip} proposed dates. Remove one to add another.
      </Text>
    );
  }
  return (
    <>
      <Button icon={plusIcon} label="Propose dates" onPress={() => setIsDialogOpen(true)} />
      {isDialogOpen && (
        <DateRangeDialog
          title="Propose dates"
          confirmLabel="Propose"
          initialDate={likelyDate > today ? likelyDate : undefined}
          minDate={today}
          onConfirm={proposeDates}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

function PollContent({ view }: { view: TripView }): ReactNode {
  const nowMs = useNow();
  const tallies = tallyDateOptions(view);
  if (tallies.length === 0) {
    return (
      <EmptyState
        landscape="alpine"
        title="No dates proposed yet"
        message="Propose dates that work for you. Everyone answers Yes, If need be or No."
      />
    );
  }
  const summary = summarizeDatePoll(view);
  const leading = summary && findLeadingTally(tallies);
  return (
    <>
      {summary ? (
        <HighlightCard
          tint="blue"
          overline={summary.statusText}
          title={
            summary.awaitedMembers.length > 0
              ? `Waiting on ${formatMemberList(summary.awaitedMembers, view)}`
              : `Ready for ${view.actor.role === "organizer" ? "you" : "the organizer"} to pick`
          }
        />
      ) : (
        <HighlightCard
          tint="green"
          overline="The dates are set"
          title={formatTripDates(view.trip, nowMs)}
        />
      )}
      {tallies.map(tally => (
        <DateOptionCard
          key={tally.option.id}
          tally={tally}
          isLeading={tally === leading}
          view={view}
          nowMs={nowMs}
        />
      ))}
    </>
  );
}

export function DatePollScreen({ route }: ScreenProps<"DatePoll">): ReactNode {
  const refreshControl = useRefreshControl();
  return (
    <TripGate tripId={route.params.tripId} title={TITLE}>
      {view => (
        <Screen>
          <ScreenHeader title={TITLE} subtitle={view.trip.name} />
          <SyncBanner tripId={view.trip.id} />
          <ScrollContent refreshControl={refreshControl}>
            <PollContent view={view} />
          </ScrollContent>
          <ActionBar>
            <ProposeButton view={view} />
          </ActionBar>
        </Screen>
      )}
    </TripGate>
  );
}

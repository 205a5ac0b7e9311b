import pollIcon from "@iconify-icons/mdi/calendar-question";
import { useNavigation } from "@react-navigation/native";
import type { Trip } from "@trailmuster/contract/trips";
import type { ReactNode } from "react";
import { IconTile } from "@/components/images/IconTile";
import { CardList } from "@/components/layout/Card";
import { ListRow } from "@/components/lists/ListRow";
import { summarizeDatePoll } from "@/core/datePoll";
import { useActor, useTripField } from "@/hooks/useTrips";

/** Renders nothing once the trip has no dates left to choose. */
export function DatePollRow({ trip }: { trip: Trip }): ReactNode {
  const navigation = useNavigation();
  const actor = useActor(trip.id);
  const members = useTripField(trip.id, "members") ?? [];
  const dateOptions = useTripField(trip.id, "dateOptions") ?? [];
  const dateVotes = useTripField(trip.id, "dateVotes") ?? [];
  const summary = actor && summarizeDatePoll({ trip, actor, members, dateOptions, dateVotes });
  if (!summary) return null;
  return (
    <CardList>
      <ListRow
        leading={<IconTile icon={pollIcon} tint="amber" />}
        title="Which dates work?"
        subtitle={summary.statusText}
        badge={summary.needsOwnAnswer ? { label: "Answer", tint: "blue" } : undefined}
        onPress={() => navigation.navigate("DatePoll", { tripId: trip.id })}
      />
    </CardList>
  );
}

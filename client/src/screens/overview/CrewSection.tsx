import maybeIcon from "@iconify-icons/mdi/help-circle-outline";
import { useNavigation } from "@react-navigation/native";
import type { Actor } from "@trailmuster/contract/members";
import type { Trip } from "@trailmuster/contract/trips";
import type { ReactNode } from "react";
import { Banner } from "@/components/feedback/Banner";
import { CardList } from "@/components/layout/Card";
import { Section } from "@/components/layout/Section";
import { ListRow } from "@/components/lists/ListRow";
import { useSync } from "@/hooks/useSync";
import { useActor, useTripField } from "@/hooks/useTrips";
import { CrewListRow } from "@/screens/crew/CrewListRow";
import { formatCrewHeadcount } from "@/screens/crew/crewList";
import { useCrewActions } from "@/screens/crew/useCrewActions";
import { useCrewList } from "@/screens/crew/useCrewList";

const MAX_ROW_COUNT = 4;

function MaybeBanner({ tripId, memberId }: { tripId: string; memberId: string }): ReactNode {
  const { submit } = useSync();
  function submitGoingAnswer(): void {
    submit({ type: "member.edit", tripId, memberId, patch: { rsvp: "going" } });
  }
  return (
    <Banner
      icon={maybeIcon}
      tint="blue"
      message="You're a maybe, so you aren't counted yet."
      action={{ label: "I'm going", onPress: submitGoingAnswer }}
    />
  );
}

function CrewSummary({ trip, actor }: { trip: Trip; actor: Actor }): ReactNode {
  const navigation = useNavigation();
  const { listActions, dialog } = useCrewActions(trip, actor);
  const members = useTripField(trip.id, "members") ?? [];
  const rows = useCrewList(trip.id).filter(row => row.status !== "left");
  const displayedRows = rows.slice(0, MAX_ROW_COUNT);
  const hasMenuColumn = displayedRows.some(row => listActions(row).length > 0);
  const isMaybe = members.some(({ id, rsvp }) => id === actor.memberId && rsvp === "maybe");
  return (
    <>
      {isMaybe && <MaybeBanner tripId={trip.id} memberId={actor.memberId} />}
      <CardList>
        {displayedRows.map(row => (
          <CrewListRow
            key={row.key}
            row={row}
            actions={listActions(row)}
            hasMenuColumn={hasMenuColumn}
          />
        ))}
        <ListRow
          title={rows.length > MAX_ROW_COUNT ? `See all ${rows.length}` : "Guests and details"}
          titleColor="accent"
          subtitle={rows.length > MAX_ROW_COUNT ? formatCrewHeadcount(members) : undefined}
          onPress={() => navigation.navigate("Crew", { tripId: trip.id })}
        />
      </CardList>
      {dialog}
    </>
  );
}

export function CrewSection({ trip }: { trip: Trip }): ReactNode {
  const navigation = useNavigation();
  const actor = useActor(trip.id);
  const openInvite = (): void => navigation.navigate("Invite", { tripId: trip.id });
  return (
    <Section title="Crew" action={{ label: "Invite", onPress: openInvite }}>
      {actor && <CrewSummary trip={trip} actor={actor} />}
    </Section>
  );
}

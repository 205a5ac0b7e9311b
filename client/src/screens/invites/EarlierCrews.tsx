import crewIcon from "@iconify-icons/mdi/account-group-outline";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import type { EarlierCrew } from "@trailmuster/contract/invitations";
import { formatCount } from "@trailmuster/contract/pluralize";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { CheckboxRow } from "@/components/controls/CheckboxRow";
import { IconTile } from "@/components/images/IconTile";
import { CardList } from "@/components/layout/Card";
import { Section } from "@/components/layout/Section";
import { ListRow } from "@/components/lists/ListRow";
import { createNameAllocator } from "@/core/members";
import { formatNameList } from "@/core/nameList";
import { useApi } from "@/hooks/useApi";
import { useExpansion } from "@/hooks/useExpansion";
import { useSyncStatus } from "@/hooks/useSync";
import { fetchEarlierCrews, sendInvitations } from "@/services/api/invitations";
import type { TripView } from "@/sync/views";
import { TripActionDialog } from "../trips/TripActionDialog";

const INITIAL_CREW_COUNT = 2;

interface EarlierCrewDialogProps {
  tripId: string;
  crew: EarlierCrew;
  onDismiss(): void;
}

function EarlierCrewDialog({ tripId, crew, onDismiss }: EarlierCrewDialogProps): ReactNode {
  const api = useApi();
  const [userIds, setUserIds] = useState(crew.people.map(person => person.userId));
  const allocateName = createNameAllocator();
  return (
    <TripActionDialog
      tripId={tripId}
      title={`Invite the crew of ${crew.tripName}?`}
      message="Each person is told once, and joins only if they accept."
      confirmLabel={`Invite ${formatCount(userIds.length, "person", "people")}`}
      successMessage="Invites sent"
      sendRequest={() => sendInvitations(api, tripId, userIds)}
      onDismiss={onDismiss}
    >
      <View>
        {crew.people.map(({ userId, displayName }) => (
          <CheckboxRow
            key={userId}
            label={allocateName(displayName)}
            checked={userIds.includes(userId)}
            onChange={checked =>
              setUserIds(ids => (checked ? [...ids, userId] : ids.filter(id => id !== userId)))
            }
          />
        ))}
      </View>
    </TripActionDialog>
  );
}

/** Takes no room unless the user shares another trip with someone who is not listed on this one. */
export function EarlierCrews({ view: { trip, members } }: { view: TripView }): ReactNode {
  const api = useApi();
  const { isOnline } = useSyncStatus();
  const { isExpanded, toggleAction } = useExpansion();
  const [chosenCrew, setChosenCrew] = useState<EarlierCrew | null>(null);
  const listedUserIds = members.flatMap(
    ({ status, userId }) => (status !== "left" && userId) || [],
  );
  const { data: crews = [] } = useQuery({
    queryKey: ["earlierCrews", trip.id, listedUserIds],
    queryFn: () => fetchEarlierCrews(api, trip.id),
    enabled: isOnline,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const displayedCrews = isExpanded ? crews : crews.slice(0, INITIAL_CREW_COUNT);

  return (
    <>
      {crews.length > 0 && (
        <Section
          title="The same crew again"
          action={crews.length > INITIAL_CREW_COUNT ? toggleAction : undefined}
        >
          <CardList>
            {displayedCrews.map(crew => (
              <ListRow
                key={crew.tripId}
                leading={<IconTile icon={crewIcon} tint="blue" />}
                title={crew.tripName}
                subtitle={formatNameList(crew.people.map(person => person.displayName))}
                onPress={() => setChosenCrew(crew)}
              />
            ))}
          </CardList>
        </Section>
      )}
      {chosenCrew && (
        <EarlierCrewDialog
          tripId={trip.id}
          crew={chosenCrew}
          onDismiss={() => setChosenCrew(null)}
        />
      )}
    </>
  );
}

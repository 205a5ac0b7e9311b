import { isOwnerOrOrganizer } from "@trailmuster/contract/members";
import type { ReactNode } from "react";
import { Button } from "@/components/controls/Button";
import { EmptyState } from "@/components/feedback/EmptyState";
import { SyncBanner } from "@/components/feedback/SyncBanner";
import { CardList } from "@/components/layout/Card";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { Section } from "@/components/layout/Section";
import { TripGate } from "@/components/layout/TripGate";
import { listApplicants } from "@/core/applicants";
import type { ScreenProps } from "@/core/routes";
import { useGoBack } from "@/hooks/useGoBack";
import { useRefreshControl } from "@/hooks/useRefreshControl";
import { useSavedPermits } from "@/hooks/useSavedPermits";
import type { TripView } from "@/sync/views";
import { EntryRow } from "./EntryRow";
import { OwnEntrySection } from "./OwnEntrySection";
import { PermitCard } from "./PermitCard";
import { TripPermitMenu } from "./TripPermitMenu";

const TITLE = "Lottery entries";

function UnlinkedPermit(): ReactNode {
  const goBack = useGoBack();
  return (
    <Screen>
      <ScreenHeader title={TITLE} />
      <ScrollContent>
        <EmptyState title="Permit not linked" message="This permit is no longer part of the trip.">
          <Button label="Go back" onPress={goBack} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}

function PermitEntries({ view, permitId }: { view: TripView; permitId: string }): ReactNode {
  const refreshControl = useRefreshControl();
  const permit = useSavedPermits().get(permitId);
  const link = view.permits.find(candidate => candidate.permitId === permitId);
  if (!link) return <UnlinkedPermit />;

  const windows = permit?.windows ?? [];
  const applicants = listApplicants(view.members, view.entries, permitId);
  const ownEntry = applicants.find(({ member }) => member.id === view.actor.memberId);
  const otherEntries = applicants.filter(applicant => applicant !== ownEntry);
  return (
    <Screen>
      <ScreenHeader title={TITLE} subtitle={view.trip.name}>
        <TripPermitMenu
          link={link}
          hasEntry={ownEntry?.entry !== undefined}
          canUnlink={isOwnerOrOrganizer(view.actor, link.addedBy)}
        />
      </ScreenHeader>
      <SyncBanner tripId={view.trip.id} />
      <ScrollContent refreshControl={refreshControl}>
        <PermitCard link={link} permit={permit} />
        {ownEntry && (
          <OwnEntrySection
            {...ownEntry}
            link={link}
            windows={windows}
            isPending={view.pendingIds.has(permitId)}
          />
        )}
        {otherEntries.length > 0 && (
          <Section title="Rest of the crew">
            <CardList>
              {otherEntries.map(applicant => (
                <EntryRow key={applicant.member.id} {...applicant} windows={windows} />
              ))}
            </CardList>
          </Section>
        )}
      </ScrollContent>
    </Screen>
  );
}

export function TripPermitScreen({ route }: ScreenProps<"TripPermit">): ReactNode {
  const { tripId, permitId } = route.params;
  return (
    <TripGate tripId={tripId} title={TITLE}>
      {view => <PermitEntries view={view} permitId={permitId} />}
    </TripGate>
  );
}

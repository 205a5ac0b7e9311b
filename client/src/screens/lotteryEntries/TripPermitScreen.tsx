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
import type { ScreenProps } from "@/core/routes";
import { useGoBack } from "@/hooks/useGoBack";
import { useNow } from "@/hooks/useNow";
import { useRefreshControl } from "@/hooks/useRefreshControl";
import { useSavedPermits } from "@/hooks/useSavedPermits";
import type { TripView } from "@/sync/views";
import { listCrewLotteries } from "./crewLotteries";
import { EntryRow } from "./EntryRow";
import { OwnEntrySection } from "./OwnEntrySection";
import { PermitCard } from "./PermitCard";
import { TripPermitMenu } from "./TripPermitMenu";
import { WinCard } from "./WinCard";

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

interface PermitEntriesProps {
  view: TripView;
  permitId: string;
  isFormOnly: boolean;
}

function PermitEntries({ view, permitId, isFormOnly }: PermitEntriesProps): ReactNode {
  const refreshControl = useRefreshControl();
  const nowMs = useNow();
  const lottery = listCrewLotteries(view, useSavedPermits(), nowMs).find(
    ({ link }) => link.permitId === permitId,
  );
  if (!lottery) return <UnlinkedPermit />;

  const { link, applicants, wins } = lottery;
  const ownApplicant = applicants.find(({ member }) => member.id === view.actor.memberId);
  const otherApplicants = applicants.filter(applicant => applicant !== ownApplicant);
  return (
    <Screen>
      <ScreenHeader title={TITLE} subtitle={isFormOnly ? link.permitName : view.trip.name}>
        <TripPermitMenu
          lottery={lottery}
          view={view}
          hasEntry={ownApplicant?.entry !== undefined}
        />
      </ScreenHeader>
      <SyncBanner tripId={view.trip.id} />
      <ScrollContent refreshControl={refreshControl}>
        {!isFormOnly && wins.map(win => <WinCard key={win.holderId} win={win} sources={view} />)}
        {!isFormOnly && <PermitCard lottery={lottery} />}
        {ownApplicant && (
          <OwnEntrySection
            key={permitId}
            applicant={ownApplicant}
            lottery={lottery}
            view={view}
            nowMs={nowMs}
            isFormOnly={isFormOnly}
          />
        )}
        {otherApplicants.length > 0 && (
          <Section title="Rest of the crew">
            <CardList>
              {otherApplicants.map(applicant => (
                <EntryRow
                  key={applicant.member.id}
                  applicant={applicant}
                  lottery={lottery}
                  nowMs={nowMs}
                />
              ))}
            </CardList>
          </Section>
        )}
      </ScrollContent>
    </Screen>
  );
}

export function TripPermitScreen({ route }: ScreenProps<"TripPermit">): ReactNode {
  const { tripId, permitId, mode } = route.params;
  return (
    <TripGate tripId={tripId} title={TITLE}>
      {view => <PermitEntries view={view} permitId={permitId} isFormOnly={mode === "edit"} />}
    </TripGate>
  );
}

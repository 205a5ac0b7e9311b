import type { Member } from "@trailmuster/contract/members";
import type { ReactNode } from "react";
import { EmptyState } from "@/components/feedback/EmptyState";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { TripGate } from "@/components/layout/TripGate";
import type { TripView } from "@/sync/views";

interface MemberGateProps {
  tripId: string;
  memberId: string;
  getTitle(member: Member, view: TripView): string;
  /** Renders the screen's content. It must not call hooks. */
  children(member: Member, view: TripView): ReactNode;
}

/** The frame of a screen about one joined member, who can leave while it is open. */
export function MemberGate({ tripId, memberId, getTitle, children }: MemberGateProps): ReactNode {
  function renderScreen(view: TripView): ReactNode {
    const member = view.members.find(({ id }) => id === memberId);
    return (
      <Screen>
        <ScreenHeader title={member ? getTitle(member, view) : "Crew"} subtitle={view.trip.name} />
        <ScrollContent>
          {member?.status === "joined" ? (
            children(member, view)
          ) : (
            <EmptyState
              landscape="canyon"
              title={`${member?.displayName ?? "That person"} isn't on this trip`}
            />
          )}
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <TripGate tripId={tripId} title="Crew">
      {renderScreen}
    </TripGate>
  );
}

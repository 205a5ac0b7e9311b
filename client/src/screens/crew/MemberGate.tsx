import type { Member } from "@trailmuster/contract/members";
import type { PropsWithChildren, ReactNode } from "react";
import { EmptyState } from "@/components/feedback/EmptyState";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { TripGate } from "@/components/layout/TripGate";
import type { TripView } from "@/sync/views";

export function MemberFrame({
  title,
  view,
  children,
}: PropsWithChildren<{ title: string; view: TripView }>): ReactNode {
  return (
    <Screen>
      <ScreenHeader title={title} subtitle={view.trip.name} />
      <ScrollContent>{children}</ScrollContent>
    </Screen>
  );
}

interface MemberGateProps {
  tripId: string;
  memberId: string;
  /** Renders the screen. It must not call hooks. */
  children(member: Member, view: TripView): ReactNode;
}

/** Guards a screen about one joined member, who can leave while it is open. */
export function MemberGate({ tripId, memberId, children }: MemberGateProps): ReactNode {
  function renderScreen(view: TripView): ReactNode {
    const member = view.members.find(({ id }) => id === memberId);
    if (member?.status === "joined") return children(member, view);
    return (
      <MemberFrame title="Crew" view={view}>
        <EmptyState
          landscape="canyon"
          title={`${member?.displayName ?? "That person"} isn't on this trip`}
        />
      </MemberFrame>
    );
  }

  return (
    <TripGate tripId={tripId} title="Crew">
      {renderScreen}
    </TripGate>
  );
}

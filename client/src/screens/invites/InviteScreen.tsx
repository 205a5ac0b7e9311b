import type { ReactNode } from "react";
import { CardList } from "@/components/layout/Card";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { TripGate } from "@/components/layout/TripGate";
import type { ScreenProps } from "@/core/routes";
import { useRefreshControl } from "@/hooks/useRefreshControl";
import { AddGuestRow } from "../crew/AddGuestRow";
import { EarlierCrews } from "./EarlierCrews";
import { GroupLinkCard } from "./GroupLinkCard";
import { NewInviteForm } from "./NewInviteForm";
import { OfflineNotice } from "./OfflineNotice";
import { PendingInvites } from "./PendingInvites";

export function InviteScreen({ route }: ScreenProps<"Invite">): ReactNode {
  const refreshControl = useRefreshControl();
  return (
    <TripGate tripId={route.params.tripId} title="Invite">
      {view => (
        <Screen>
          <ScreenHeader title="Invite" subtitle={view.trip.name} />
          <OfflineNotice />
          <ScrollContent refreshControl={refreshControl}>
            <GroupLinkCard view={view} />
            <CardList>
              <AddGuestRow tripId={view.trip.id} />
            </CardList>
            <EarlierCrews view={view} />
            <NewInviteForm view={view} />
            <PendingInvites view={view} />
          </ScrollContent>
        </Screen>
      )}
    </TripGate>
  );
}

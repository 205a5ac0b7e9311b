import alertIcon from "@iconify-icons/mdi/alert-circle-outline";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import type { InviteSummary } from "@trailmuster/contract/invites";
import { type ReactNode, useState } from "react";
import { Banner } from "@/components/feedback/Banner";
import { CardList } from "@/components/layout/Card";
import { Section } from "@/components/layout/Section";
import { ListRow } from "@/components/lists/ListRow";
import { useApi } from "@/hooks/useApi";
import { useNow } from "@/hooks/useNow";
import { useSyncStatus } from "@/hooks/useSync";
import { fetchInvites } from "@/services/api/invites";
import type { TripView } from "@/sync/views";
import { useCrewList } from "../crew/useCrewList";
import { PendingInviteRow } from "./PendingInviteRow";

/** Invites made together compare equal, so they stay in the order typed. */
function compareNewestFirst(first: InviteSummary, second: InviteSummary): number {
  return Date.parse(second.expiresAt) - Date.parse(first.expiresAt);
}

export function PendingInvites({ view }: { view: TripView }): ReactNode {
  const api = useApi();
  const nowMs = useNow();
  const { isOnline } = useSyncStatus();
  const [dialog, setDialog] = useState<ReactNode>(null);
  const crewRows = useCrewList(view.trip.id);
  // Expiry is never written, so these include the expired invites.
  const summaries = view.invites
    .filter(summary => summary.status === "active")
    .sort(compareNewestFirst);

  // Trip events omit invite codes, so they are fetched whenever the set of invites changes.
  const invitesQuery = useQuery({
    queryKey: ["invites", view.trip.id, summaries.map(summary => summary.id)],
    queryFn: () => fetchInvites(api, view.trip.id),
    enabled: isOnline && summaries.length > 0,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  return (
    <Section title="Pending invites">
      {isOnline && invitesQuery.isError && (
        <Banner
          icon={alertIcon}
          tint="red"
          message="Couldn't load the invite codes."
          action={{ label: "Retry", onPress: invitesQuery.refetch }}
        />
      )}
      <CardList>
        {summaries.length === 0 && (
          <ListRow
            title="No pending invites"
            subtitle="An invite stays here until it's answered or revoked."
          />
        )}
        {summaries.map(summary => (
          <PendingInviteRow
            key={summary.id}
            view={view}
            summary={summary}
            name={crewRows.find(row => row.invite?.id === summary.id)?.name}
            invite={invitesQuery.data?.find(invite => invite.id === summary.id)}
            nowMs={nowMs}
            onShowDialog={setDialog}
          />
        ))}
      </CardList>
      {dialog}
    </Section>
  );
}

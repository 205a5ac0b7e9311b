import { useQuery } from "@tanstack/react-query";
import type { InvitePreview } from "@trailmuster/contract/invites";
import { type ReactNode, useCallback, useEffect } from "react";
import { EmptyState } from "@/components/feedback/EmptyState";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { ScrollContent } from "@/components/layout/ScrollContent";
import type { ScreenProps } from "@/core/routes";
import { useApi } from "@/hooks/useApi";
import { fetchInvitePreview } from "@/services/api/invites";
import { InviteAnswer } from "./InviteAnswer";
import { InviteCodeForm } from "./InviteCodeForm";
import { inviteCodeFormSchema } from "./inviteForms";
import { OfflineNotice } from "./OfflineNotice";

function describeInvite({ organizerName, guestName }: InvitePreview): string {
  const invitation = `You're invited. ${organizerName} is organizing this trip.`;
  if (guestName === undefined) return invitation;
  return `${invitation} You take the place of the guest ${guestName}, with their gear and their share of the costs.`;
}

export function InviteAcceptScreen({ route, navigation }: ScreenProps<"InviteAccept">): ReactNode {
  const api = useApi();
  const routeCode = route.params?.code ?? "";
  // A link can carry any text, so only a well-formed code goes into a request path.
  const code = inviteCodeFormSchema.safeParse({ code: routeCode }).data?.code ?? "";
  const previewQuery = useQuery({
    queryKey: ["invitePreview", code],
    queryFn: () => fetchInvitePreview(api, code),
    enabled: code !== "",
    gcTime: 0,
    // Each request for an unknown code counts toward the server's limit on guesses.
    refetchOnWindowFocus: false,
  });
  const preview = previewQuery.data;
  const joinedTripId = preview?.tripId;

  const openTrip = useCallback(
    (tripId: string) => navigation.replace("Trip", { tripId, screen: "Overview" }),
    [navigation],
  );
  useEffect(() => {
    if (joinedTripId) openTrip(joinedTripId);
  }, [joinedTripId, openTrip]);

  function submitCode(enteredCode: string): void {
    if (enteredCode === code) previewQuery.refetch({ cancelRefetch: false });
    else navigation.setParams({ code: enteredCode });
  }

  return (
    <Screen>
      <ScreenHeader title="Join a trip" />
      <OfflineNotice />
      <ScrollContent>
        {preview && !joinedTripId ? (
          <EmptyState landscape="alpine" title={preview.tripName} message={describeInvite(preview)}>
            <InviteAnswer
              code={code}
              onJoin={openTrip}
              onDecline={() => navigation.popTo("Home", { screen: "Trips" })}
            />
          </EmptyState>
        ) : (
          <InviteCodeForm
            submittedCode={routeCode}
            request={previewQuery}
            onSubmit={submitCode}
            onSubmitGroupLink={token => navigation.replace("GroupLink", { token })}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}

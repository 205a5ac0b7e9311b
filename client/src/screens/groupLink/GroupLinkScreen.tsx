import { useMutation, useQuery } from "@tanstack/react-query";
import type { JoinPreview } from "@trailmuster/contract/groupLinks";
import { type Rsvp, rsvpSchema } from "@trailmuster/contract/members";
import { useAtom } from "jotai";
import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/controls/Button";
import { FieldError } from "@/components/forms/FieldError";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { getErrorMessage } from "@/core/errorMessage";
import type { ScreenProps } from "@/core/routes";
import { sizes, spacing } from "@/core/theme";
import { useApi } from "@/hooks/useApi";
import { useSync } from "@/hooks/useSync";
import { fetchJoinPreview, joinByLink } from "@/services/api/groupLinks";
import { AuthHeading } from "../auth/AuthHeading";
import { OfflineNotice } from "../invites/OfflineNotice";
import { answerSourceUrlAtom } from "./answerSource";
import { LinkInvitation } from "./LinkInvitation";
import { LinkStatus } from "./LinkStatus";

function JoinStep({
  preview,
  route,
  navigation,
}: ScreenProps<"GroupLink"> & { preview: JoinPreview }): ReactNode {
  const { token } = route.params;
  const { guestHostName } = preview;
  const api = useApi();
  const sync = useSync();
  const [answerSourceUrl, setAnswerSourceUrl] = useAtom(answerSourceUrlAtom);
  // The answer of someone with a guest's name, until they say that they are someone else.
  const [heldRsvp, setHeldRsvp] = useState<Rsvp | null>(null);
  const request = useMutation({
    mutationFn: (rsvp: Rsvp) => joinByLink(api, token, rsvp),
    onSuccess: ({ tripId }) => sync.refreshTrip(tripId),
  });

  function openTrip({ tripId }: { tripId: string }): void {
    navigation.replace("Trip", { tripId, screen: "Overview" });
  }

  function joinTrip(rsvp: Rsvp): void {
    setHeldRsvp(null);
    request.mutate(rsvp, { onSuccess: openTrip });
  }

  const answerLink = guestHostName === undefined ? joinTrip : setHeldRsvp;
  const applyEarlierAnswer = useEffectEvent(() => {
    const rsvp = rsvpSchema.safeParse(route.params.rsvp).data;
    setAnswerSourceUrl("");
    if (rsvp && answerSourceUrl.includes(token)) answerLink(rsvp);
    else if (preview.tripId) openTrip({ tripId: preview.tripId });
  });
  useEffect(() => applyEarlierAnswer(), []);

  if (heldRsvp) {
    return (
      <>
        <AuthHeading
          title="Already on the list?"
          message={`${guestHostName} has added a guest with your name. If that's you, ask ${guestHostName} to invite you from that guest's page. You then keep your gear and costs, and aren't counted twice.`}
        />
        <Button
          label={`I'll ask ${guestHostName}`}
          onPress={() => navigation.popTo("Home", { screen: "Trips" })}
        />
        <Button variant="outlined" label="That's someone else" onPress={() => joinTrip(heldRsvp)} />
      </>
    );
  }
  return (
    <LinkInvitation
      preview={preview}
      pendingRsvp={request.isPending ? request.variables : undefined}
      onAnswer={answerLink}
    >
      <FieldError message={request.error && getErrorMessage(request.error)} />
    </LinkInvitation>
  );
}

export function GroupLinkScreen(props: ScreenProps<"GroupLink">): ReactNode {
  const { token } = props.route.params;
  const api = useApi();
  const previewQuery = useQuery({
    queryKey: ["joinPreview", token],
    queryFn: () => fetchJoinPreview(api, token),
    gcTime: 0,
    // Each request for an unknown link counts toward the server's limit on guesses.
    refetchOnWindowFocus: false,
  });
  return (
    <Screen>
      <ScreenHeader title="Join a trip" />
      <OfflineNotice />
      <ScrollContent>
        <View style={styles.column}>
          {previewQuery.data ? (
            <JoinStep key={token} {...props} preview={previewQuery.data} />
          ) : (
            <LinkStatus request={previewQuery} />
          )}
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: {
    width: "100%",
    maxWidth: sizes.formWidth,
    alignSelf: "center",
    gap: spacing.md,
    paddingTop: spacing.sm,
  },
});

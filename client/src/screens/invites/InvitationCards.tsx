import { useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { formatTripDates } from "@trailmuster/contract/dates";
import type { Invitation } from "@trailmuster/contract/invitations";
import { formatHeadcount } from "@trailmuster/contract/tripPreview";
import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { Card } from "@/components/layout/Card";
import { Text } from "@/components/text/Text";
import { joinDetails } from "@/core/joinDetails";
import { spacing } from "@/core/theme";
import { useApi } from "@/hooks/useApi";
import { useNow } from "@/hooks/useNow";
import { useSyncStatus } from "@/hooks/useSync";
import { fetchInvitations } from "@/services/api/invitations";
import { InviteAnswer } from "./InviteAnswer";

function InvitationCard({
  invitation,
  onAnswer,
}: {
  invitation: Invitation;
  onAnswer(): void;
}): ReactNode {
  const navigation = useNavigation();
  const facts = [
    formatTripDates(invitation, useNow()),
    invitation.locationText,
    formatHeadcount(invitation),
  ];

  function openTrip(tripId: string): void {
    onAnswer();
    navigation.navigate("Trip", { tripId, screen: "Overview" });
  }

  return (
    <Card padded>
      <View style={styles.texts}>
        <Text variant="small" weight="semibold" color="accent">
          {invitation.senderName} invites you to
        </Text>
        <Text role="heading" aria-level={2} variant="title">
          {invitation.tripName}
        </Text>
        <Text variant="small" color="quiet">
          {joinDetails(facts)}
        </Text>
      </View>
      <InviteAnswer code={invitation.code} onJoin={openTrip} onDecline={onAnswer} />
    </Card>
  );
}

/** The open invitations from people of the user's earlier trips. */
export function InvitationCards({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const api = useApi();
  const { isOnline } = useSyncStatus();
  const { data: invitations = [], refetch } = useQuery({
    queryKey: ["invitations"],
    queryFn: () => fetchInvitations(api),
    enabled: isOnline,
    meta: { isAccountData: true },
  });
  if (invitations.length === 0) return null;
  return (
    <View style={[styles.list, style]}>
      {invitations.map(invitation => (
        <InvitationCard key={invitation.code} invitation={invitation} onAnswer={refetch} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.md }, texts: { gap: 2 } });

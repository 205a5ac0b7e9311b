import revokeIcon from "@iconify-icons/mdi/close-circle-outline";
import copyIcon from "@iconify-icons/mdi/content-copy";
import shareIcon from "@iconify-icons/mdi/share-variant-outline";
import { formatDay } from "@trailmuster/contract/dates";
import type { Invite, InviteSummary } from "@trailmuster/contract/invites";
import { isOwnerOrOrganizer } from "@trailmuster/contract/members";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/controls/IconButton";
import { OverflowMenu } from "@/components/controls/OverflowMenu";
import { ListRow } from "@/components/lists/ListRow";
import { Text } from "@/components/text/Text";
import type { TripView } from "@/sync/views";
import { useInviteSharing } from "./useInviteSharing";

interface PendingInviteRowProps {
  view: TripView;
  summary: InviteSummary;
  /** The record with its code. Undefined while it is loading or cannot be fetched. */
  invite: Invite | undefined;
  nowMs: number;
  onRevoke(): void;
}

export function PendingInviteRow({
  view,
  summary,
  invite,
  nowMs,
  onRevoke,
}: PendingInviteRowProps): ReactNode {
  const { actor } = view;
  const { shareInvite, copyInvite } = useInviteSharing(view.trip.name);
  const inviter = view.members.find(member => member.id === summary.createdBy);
  const invitee = view.members.find(member => member.inviteId === summary.id);
  const name = summary.label || invitee?.displayName;
  const expiry = `Expires ${formatDay(summary.expiresAt, nowMs)}`;

  const controls = invite && (
    <View style={styles.controls}>
      <IconButton
        icon={shareIcon}
        label={`Share invite ${name ? `for ${name}` : invite.code}`}
        onPress={() => shareInvite(invite)}
      />
      <OverflowMenu
        label={`Options for invite ${invite.code}`}
        actions={[
          { label: "Copy invite", icon: copyIcon, onPress: () => copyInvite(invite) },
          isOwnerOrOrganizer(actor, invite.createdBy) && {
            label: "Revoke",
            icon: revokeIcon,
            destructive: true,
            onPress: onRevoke,
          },
        ]}
      />
    </View>
  );
  return (
    <ListRow title={name ?? "Unnamed invite"} control={controls}>
      {invite && (
        <Text weight="semibold" color="accent" selectable style={styles.code}>
          {invite.code}
        </Text>
      )}
      <Text variant="caption" color="quiet">
        {inviter && inviter.id !== actor.memberId
          ? `${expiry} · from ${inviter.displayName}`
          : expiry}
      </Text>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: "row" },
  code: { letterSpacing: 1.5 },
});

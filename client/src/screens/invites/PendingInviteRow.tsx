import revokeIcon from "@iconify-icons/mdi/close-circle-outline";
import copyIcon from "@iconify-icons/mdi/content-copy";
import sendIcon from "@iconify-icons/mdi/send-outline";
import shareIcon from "@iconify-icons/mdi/share-variant-outline";
import { formatDay } from "@trailmuster/contract/dates";
import {
  canManageInvite,
  getInviteStatus,
  type Invite,
  type InviteSummary,
} from "@trailmuster/contract/invites";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/controls/IconButton";
import { OverflowMenu } from "@/components/controls/OverflowMenu";
import { ListRow } from "@/components/lists/ListRow";
import { Text } from "@/components/text/Text";
import type { TripView } from "@/sync/views";
import { RevokeInviteDialog } from "./RevokeInviteDialog";
import { ResendInviteDialog } from "./SendInviteDialog";
import { useInviteSharing } from "./useInviteSharing";

interface PendingInviteRowProps {
  view: TripView;
  summary: InviteSummary;
  /** As the crew lists the person. Undefined for an unnamed invite. */
  name: string | undefined;
  /** The record with its code. Undefined while it is loading or cannot be fetched. */
  invite: Invite | undefined;
  nowMs: number;
  /** Null closes the dialog. */
  onShowDialog(dialog: ReactNode): void;
}

export function PendingInviteRow({
  view,
  summary,
  name,
  invite,
  nowMs,
  onShowDialog,
}: PendingInviteRowProps): ReactNode {
  const { actor } = view;
  const { shareInvite, copyInvite } = useInviteSharing(view.trip.name);
  const inviter = view.members.find(member => member.id === summary.createdBy);
  const isExpired = getInviteStatus(summary, nowMs) === "expired";
  const expiry = `${isExpired ? "Expired" : "Expires"} ${formatDay(summary.expiresAt, nowMs)}`;
  const canManage = canManageInvite(actor, summary);
  const dialogProps = { invite: summary, name, onDismiss: () => onShowDialog(null) };

  const controls = invite && (canManage || !isExpired) && (
    <View style={styles.controls}>
      {!isExpired && (
        <IconButton
          icon={shareIcon}
          label={`Share invite ${name ? `for ${name}` : invite.code}`}
          onPress={() => shareInvite(invite)}
        />
      )}
      <OverflowMenu
        label={`Options for invite ${invite.code}`}
        actions={[
          !isExpired && { label: "Copy invite", icon: copyIcon, onPress: () => copyInvite(invite) },
          canManage && {
            label: "Send again",
            icon: sendIcon,
            onPress: () => onShowDialog(<ResendInviteDialog trip={view.trip} {...dialogProps} />),
          },
          canManage && {
            label: "Revoke invite",
            icon: revokeIcon,
            destructive: true,
            onPress: () => onShowDialog(<RevokeInviteDialog {...dialogProps} />),
          },
        ]}
      />
    </View>
  );
  return (
    <ListRow title={name ?? "Unnamed invite"} control={controls} isControlWide>
      {invite && !isExpired && (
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

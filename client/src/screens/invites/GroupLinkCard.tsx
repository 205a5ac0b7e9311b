import copyIcon from "@iconify-icons/mdi/content-copy";
import turnOffIcon from "@iconify-icons/mdi/link-off";
import replaceIcon from "@iconify-icons/mdi/refresh";
import shareIcon from "@iconify-icons/mdi/share-variant-outline";
import { formatDay } from "@trailmuster/contract/dates";
import { GROUP_LINK_VALIDITY_DAYS, type GroupLink } from "@trailmuster/contract/groupLinks";
import type { Trip } from "@trailmuster/contract/trips";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/controls/Button";
import { IconButton } from "@/components/controls/IconButton";
import { OverflowMenu } from "@/components/controls/OverflowMenu";
import { FieldError } from "@/components/forms/FieldError";
import { Card } from "@/components/layout/Card";
import { Text } from "@/components/text/Text";
import { getErrorMessage } from "@/core/errorMessage";
import { getMemberNames } from "@/core/members";
import { radii, spacing } from "@/core/theme";
import { useApi } from "@/hooks/useApi";
import { useNow } from "@/hooks/useNow";
import { createStyles } from "@/hooks/useTheme";
import { replaceGroupLink, turnOffGroupLink } from "@/services/api/groupLinks";
import type { TripView } from "@/sync/views";
import { TripActionDialog } from "../trips/TripActionDialog";
import { useGroupLink, useGroupLinkSharing } from "./useGroupLink";

const LINK_CHANGES = {
  replace: {
    icon: replaceIcon,
    confirmLabel: "Replace",
    successMessage: "The group link was replaced",
    sendRequest: replaceGroupLink,
  },
  turnOff: {
    icon: turnOffIcon,
    confirmLabel: "Turn off",
    successMessage: "The group link is off",
    sendRequest: turnOffGroupLink,
  },
};
type LinkChange = (typeof LINK_CHANGES)[keyof typeof LINK_CHANGES];

/** For the organizer: turns the link on and shares it, in one tap. */
export function GroupLinkOffer({ trip }: { trip: Trip }): ReactNode {
  const { turnOnRequest } = useGroupLinkSharing(trip);
  return (
    <>
      <Text variant="small" color="quiet">
        Drop one link in your group chat. For {GROUP_LINK_VALIDITY_DAYS} days, anyone who has it can
        join, with nothing to install.
      </Text>
      <FieldError message={turnOnRequest.error && getErrorMessage(turnOnRequest.error)} />
      <Button
        icon={shareIcon}
        label="Share a group link"
        loading={turnOnRequest.isPending}
        onPress={turnOnRequest.mutate}
      />
    </>
  );
}

function ActiveLink({ trip, link }: { trip: Trip; link: GroupLink }): ReactNode {
  const styles = useStyles();
  const nowMs = useNow();
  const { formatUrl, shareLink, copyLink } = useGroupLinkSharing(trip);
  return (
    <>
      <Text variant="small" color="quiet">
        Anyone who has it can join, until {formatDay(link.expiresAt, nowMs)}.
      </Text>
      <View style={styles.address}>
        <Text variant="small" numberOfLines={1} selectable style={styles.flexible}>
          {formatUrl(link)}
        </Text>
        <IconButton icon={copyIcon} label="Copy link" onPress={() => copyLink(link)} />
      </View>
      <Button icon={shareIcon} label="Share link" onPress={() => shareLink(link)} />
    </>
  );
}

export function GroupLinkCard({ view: { trip, members, actor } }: { view: TripView }): ReactNode {
  const styles = useStyles();
  const api = useApi();
  const { data: link, error, refetch } = useGroupLink(trip.id);
  const [change, setChange] = useState<LinkChange | null>(null);
  const isOrganizer = actor.role === "organizer";

  function renderContent(): ReactNode {
    if (link) return <ActiveLink trip={trip} link={link} />;
    if (isOrganizer) return <GroupLinkOffer trip={trip} />;
    if (error) {
      return (
        <>
          <FieldError message={getErrorMessage(error)} />
          <Button variant="outlined" label="Retry" onPress={refetch} />
        </>
      );
    }
    const organizerName = getMemberNames(members).get(trip.organizerId);
    return (
      <Text variant="small" color="quiet">
        {link === null
          ? `It's off. Once ${organizerName} turns it on, you can share it too.`
          : "Loading…"}
      </Text>
    );
  }

  return (
    <Card padded>
      <View style={styles.header}>
        <Text role="heading" aria-level={2} variant="title" style={styles.flexible}>
          Group link
        </Text>
        {link && isOrganizer && (
          <View style={styles.menu}>
            <OverflowMenu
              label="Group link options"
              actions={Object.values(LINK_CHANGES).map(option => ({
                label: option.confirmLabel,
                icon: option.icon,
                destructive: true,
                onPress: () => setChange(option),
              }))}
            />
          </View>
        )}
      </View>
      {renderContent()}
      {change && (
        <TripActionDialog
          tripId={trip.id}
          title={`${change.confirmLabel} the group link?`}
          message="The link that was shared stops working. Everyone who has joined stays."
          confirmLabel={change.confirmLabel}
          destructive
          successMessage={change.successMessage}
          sendRequest={() => change.sendRequest(api, trip.id)}
          onDismiss={() => setChange(null)}
        />
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: { flexDirection: "row", alignItems: "center" },
  menu: { margin: -spacing.sm },
  address: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.track,
  },
  flexible: { flex: 1 },
}));

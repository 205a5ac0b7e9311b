import { useNavigation } from "@react-navigation/native";
import type { Trip } from "@trailmuster/contract/trips";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Avatar } from "@/components/images/Avatar";
import { CardList } from "@/components/layout/Card";
import { Section } from "@/components/layout/Section";
import { ListRow } from "@/components/lists/ListRow";
import { Text } from "@/components/text/Text";
import { radii, sizes, type TintName } from "@/core/theme";
import { useIsTextLarge } from "@/hooks/useIsTextLarge";
import { useNow } from "@/hooks/useNow";
import { useProfile } from "@/hooks/useSession";
import { createStyles } from "@/hooks/useTheme";
import { useActor, useTripField } from "@/hooks/useTrips";
import { buildCrewList, type CrewRow, type CrewStatus } from "./crewList";
import { MemberMenu } from "./MemberMenu";

const STATUS_TINTS: Record<CrewStatus, TintName> = {
  organizer: "blue",
  joined: "green",
  invited: "amber",
  declined: "neutral",
};

function InviteeAvatar({ name }: { name: string }): ReactNode {
  const styles = useStyles();
  const [initial] = name.toUpperCase();
  return (
    <View style={styles.inviteeAvatar}>
      <Text variant="small" weight="semibold" color="quiet" allowFontScaling={false}>
        {initial}
      </Text>
    </View>
  );
}

function CrewListRow({ row, hasMenuColumn }: { row: CrewRow; hasMenuColumn: boolean }): ReactNode {
  const styles = useStyles();
  const profile = useProfile();
  const hasAvatar = !useIsTextLarge();
  const { name, status, member } = row;
  const menu = member && status === "joined" && <MemberMenu member={member} />;
  return (
    <ListRow
      title={member?.userId === profile.id ? `${name} (you)` : name}
      leading={
        hasAvatar && (
          <View aria-hidden>
            {member ? <Avatar person={member} /> : <InviteeAvatar name={name} />}
          </View>
        )
      }
      badge={{ label: status, tint: STATUS_TINTS[status] }}
      control={hasMenuColumn && <View style={styles.menuColumn}>{menu}</View>}
    />
  );
}

export function CrewSection({ trip }: { trip: Trip }): ReactNode {
  const navigation = useNavigation();
  const members = useTripField(trip.id, "members") ?? [];
  const invites = useTripField(trip.id, "invites") ?? [];
  const rows = buildCrewList(members, invites, useNow());
  const isOrganizer = useActor(trip.id)?.role === "organizer";
  const hasMenuColumn = isOrganizer && rows.some(row => row.status === "joined");
  const openInvite = (): void => navigation.navigate("Invite", { tripId: trip.id });
  return (
    <Section title="Crew" action={{ label: "Invite", onPress: openInvite }}>
      <CardList>
        {rows.map(row => (
          <CrewListRow key={row.key} row={row} hasMenuColumn={hasMenuColumn} />
        ))}
      </CardList>
    </Section>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // Rows without a menu keep the column, so that the badges line up.
  menuColumn: { width: sizes.touchTarget },
  inviteeAvatar: {
    width: 32,
    height: 32,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.outline,
    borderRadius: radii.round,
  },
}));

import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { View } from "react-native";
import { type MenuAction, OverflowMenu } from "@/components/controls/OverflowMenu";
import { Avatar } from "@/components/images/Avatar";
import { ListRow } from "@/components/lists/ListRow";
import { Text } from "@/components/text/Text";
import { getInitial } from "@/core/initials";
import { radii, sizes, type TintName } from "@/core/theme";
import { useProfile } from "@/hooks/useSession";
import { createStyles } from "@/hooks/useTheme";
import type { CrewRow, CrewStatus } from "./crewList";
import { MemberPendingMark } from "./MemberPendingMark";

const STATUS_TINTS: Record<CrewStatus, TintName> = {
  organizer: "blue",
  joined: "green",
  maybe: "amber",
  invited: "amber",
  expired: "neutral",
  declined: "neutral",
  left: "neutral",
};

function InviteeAvatar({ name }: { name: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.inviteeAvatar}>
      <Text variant="small" weight="semibold" color="quiet" allowFontScaling={false}>
        {getInitial(name)}
      </Text>
    </View>
  );
}

interface CrewListRowProps {
  row: CrewRow;
  actions: MenuAction[];
  /** True if any row of the list has actions. */
  hasMenuColumn: boolean;
}

export function CrewListRow({ row, actions, hasMenuColumn }: CrewListRowProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const profile = useProfile();
  const { name, subtitle, status, member } = row;
  const menu = actions.length > 0 && (
    <OverflowMenu label={`Options for ${name}`} actions={actions} />
  );
  const openMember =
    member?.status === "joined"
      ? () => navigation.navigate("Member", { tripId: member.tripId, memberId: member.id })
      : undefined;
  return (
    <ListRow
      title={member?.userId === profile.id ? `${name} (you)` : name}
      subtitle={subtitle}
      leading={
        <View aria-hidden>
          {member ? <Avatar person={member} /> : <InviteeAvatar name={name} />}
        </View>
      }
      badge={{ label: status, tint: STATUS_TINTS[status] }}
      control={hasMenuColumn && <View style={styles.menuColumn}>{menu}</View>}
      onPress={openMember}
    >
      {member && <MemberPendingMark member={member} />}
    </ListRow>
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

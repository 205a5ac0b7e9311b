import personIcon from "@iconify-icons/mdi/account";
import type { Member } from "@trailmuster/contract/members";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useServices } from "@/contexts/ServicesContext";
import { getInitial } from "@/core/initials";
import { avatarColors, radii } from "@/core/theme";
import { useMemberInitials } from "@/hooks/useMemberInitials";
import { createStyles, useTheme } from "@/hooks/useTheme";
import { Text } from "../text/Text";
import { CoverImage } from "./CoverImage";
import { Icon } from "./Icon";

/** With `tripId`, the person is a member, whose initials differ from the rest of that crew's. */
export type AvatarPerson = Pick<Member, "id" | "displayName" | "avatarUrl"> & { tripId?: string };

interface AvatarProps {
  person: AvatarPerson;
  size?: number;
}

function getAvatarColor(personId: string): string | undefined {
  return avatarColors[Number.parseInt(personId.slice(-4), 16) % avatarColors.length];
}

/** The initials stay under the photo, so they show while it is loading or unavailable. */
function AvatarCircle({
  person,
  size = 32,
  initials = getInitial(person.displayName),
}: AvatarProps & { initials?: string }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { apiUrl } = useServices();
  const hasName = person.displayName !== "";
  const backgroundColor = hasName ? getAvatarColor(person.id) : colors.track;
  return (
    <View
      accessible
      role="img"
      aria-label={person.displayName || "No photo"}
      style={[styles.avatar, { width: size, height: size, backgroundColor }]}
    >
      {hasName ? (
        <Text
          weight="semibold"
          color="onDark"
          allowFontScaling={false}
          style={{ fontSize: size * 0.42, lineHeight: size }}
        >
          {initials}
        </Text>
      ) : (
        <Icon icon={personIcon} size={size * 0.6} />
      )}
      {person.avatarUrl && <CoverImage url={`${apiUrl}${person.avatarUrl}`} />}
    </View>
  );
}

function MemberAvatar({ tripId, ...props }: AvatarProps & { tripId: string }): ReactNode {
  return <AvatarCircle {...props} initials={useMemberInitials(tripId, props.person.id)} />;
}

export function Avatar(props: AvatarProps): ReactNode {
  const { tripId } = props.person;
  return tripId ? <MemberAvatar {...props} tripId={tripId} /> : <AvatarCircle {...props} />;
}

export function AvatarStack({
  people,
  maxCount = 4,
}: {
  people: readonly AvatarPerson[];
  maxCount?: number;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.stack}>
      {people.slice(0, maxCount).map((person, index) => (
        <View key={person.id} style={[styles.ring, index > 0 && styles.overlap]}>
          <Avatar person={person} size={28} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  avatar: {
    overflow: "hidden",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
  },
  stack: { flexDirection: "row" },
  ring: { padding: 2, borderRadius: radii.round, backgroundColor: colors.card },
  overlap: { marginLeft: -6 },
}));

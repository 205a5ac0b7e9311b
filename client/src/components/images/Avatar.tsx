import type { Member } from "@trailmuster/contract/members";
import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useServices } from "@/contexts/ServicesContext";
import { avatarColors, radii } from "@/core/theme";
import { createStyles } from "@/hooks/useTheme";
import { Text } from "../text/Text";

export type AvatarPerson = Pick<Member, "id" | "displayName" | "avatarUrl">;

function getAvatarColor(personId: string): string | undefined {
  return avatarColors[Number.parseInt(personId.slice(-4), 16) % avatarColors.length];
}

/** The initial stays under the photo, so it shows while the photo is loading or unavailable. */
export function Avatar({ person, size = 32 }: { person: AvatarPerson; size?: number }): ReactNode {
  const styles = useStyles();
  const { apiUrl } = useServices();
  const [initial = "?"] = person.displayName;
  return (
    <View
      accessible
      role="img"
      aria-label={person.displayName || "No photo"}
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: getAvatarColor(person.id) },
      ]}
    >
      <Text
        weight="semibold"
        color="onDark"
        allowFontScaling={false}
        style={{ fontSize: size * 0.42, lineHeight: size }}
      >
        {initial.toUpperCase()}
      </Text>
      {person.avatarUrl && (
        <Image
          source={`${apiUrl}${person.avatarUrl}`}
          recyclingKey={person.avatarUrl}
          alt=""
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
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
  overlap: { marginLeft: -10 },
}));

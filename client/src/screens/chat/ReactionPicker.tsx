import type { Member } from "@trailmuster/contract/members";
import { type Message, REACTIONS, type Reaction } from "@trailmuster/contract/messages";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Touchable } from "@/components/controls/Touchable";
import { Text } from "@/components/text/Text";
import { getMemberName } from "@/core/members";
import { radii, sizes, spacing } from "@/core/theme";
import { createStyles } from "@/hooks/useTheme";
import { ReactionIcon } from "./ReactionIcon";
import { hasReacted, listUsedReactions, REACTION_STYLES } from "./reactions";

interface ReactionPickerProps {
  message: Message;
  members: readonly Member[];
  ownMemberId: string;
  onToggle(reaction: Reaction): void;
}

/** Offers every reaction, and names who has used each. */
export function ReactionPicker({
  message,
  members,
  ownMemberId,
  onToggle,
}: ReactionPickerProps): ReactNode {
  const styles = useStyles();
  const getName = (id: string): string => (id === ownMemberId ? "You" : getMemberName(members, id));
  return (
    <>
      <View role="group" aria-label="Reactions" style={styles.choices}>
        {REACTIONS.map(reaction => {
          const isChosen = hasReacted(message, reaction, ownMemberId);
          return (
            <Touchable
              key={reaction}
              role="checkbox"
              aria-checked={isChosen}
              aria-label={REACTION_STYLES[reaction].label}
              onPress={() => onToggle(reaction)}
              style={[styles.choice, isChosen && styles.chosen]}
            >
              <ReactionIcon reaction={reaction} size={24} />
            </Touchable>
          );
        })}
      </View>
      {listUsedReactions(message).map(({ reaction, memberIds }) => (
        <View key={reaction} style={styles.usedReaction}>
          <View accessible role="img" aria-label={REACTION_STYLES[reaction].label}>
            <ReactionIcon reaction={reaction} size={18} />
          </View>
          <Text variant="small" color="quiet" style={styles.names}>
            {memberIds.map(getName).join(", ")}
          </Text>
        </View>
      ))}
    </>
  );
}

const useStyles = createStyles(({ colors, tints }) => ({
  choices: { flexDirection: "row", justifyContent: "space-between" },
  choice: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.round,
  },
  chosen: { borderColor: colors.accent, backgroundColor: tints.blue.background },
  usedReaction: { flexDirection: "row", gap: spacing.sm },
  names: { flex: 1 },
}));

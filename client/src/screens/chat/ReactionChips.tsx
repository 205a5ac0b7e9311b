import type { Message } from "@trailmuster/contract/messages";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Touchable } from "@/components/controls/Touchable";
import { Text } from "@/components/text/Text";
import { radii, sizes, spacing } from "@/core/theme";
import { useSync } from "@/hooks/useSync";
import { createStyles } from "@/hooks/useTheme";
import { ReactionIcon } from "./ReactionIcon";
import { buildReactionToggle, listUsedReactions, REACTION_STYLES } from "./reactions";

interface ReactionChipsProps {
  message: Message;
  ownMemberId: string;
}

/** The counts under a message. A tap adds or removes the user's own reaction. */
export function ReactionChips({ message, ownMemberId }: ReactionChipsProps): ReactNode {
  const styles = useStyles();
  const sync = useSync();
  return (
    <View style={styles.chips}>
      {listUsedReactions(message).map(({ reaction, memberIds }) => {
        const isOwn = memberIds.includes(ownMemberId);
        return (
          <Touchable
            key={reaction}
            role="checkbox"
            aria-checked={isOwn}
            aria-label={`${REACTION_STYLES[reaction].label}, ${memberIds.length}`}
            onPress={() => sync.submit(buildReactionToggle(message, reaction, ownMemberId))}
            style={styles.target}
          >
            <View style={[styles.chip, isOwn && styles.ownChip]}>
              <ReactionIcon reaction={reaction} size={16} />
              <Text variant="caption" weight="medium">
                {memberIds.length}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, tints }) => ({
  chips: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: spacing.xs,
    marginVertical: -spacing.xs,
  },
  target: { minHeight: sizes.touchTarget, justifyContent: "center", borderRadius: radii.control },
  chip: {
    minWidth: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 5,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.round,
    backgroundColor: colors.card,
  },
  ownChip: { borderColor: colors.accent, backgroundColor: tints.blue.background },
}));

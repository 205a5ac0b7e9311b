import everyoneIcon from "@iconify-icons/mdi/account-group-outline";
import type { ReactElement, ReactNode } from "react";
import { FlatList, type ListRenderItemInfo, View } from "react-native";
import { Touchable } from "@/components/controls/Touchable";
import { Avatar } from "@/components/images/Avatar";
import { Decoration } from "@/components/images/Decoration";
import { Icon } from "@/components/images/Icon";
import { Text } from "@/components/text/Text";
import { sizes, spacing } from "@/core/theme";
import { createStyles } from "@/hooks/useTheme";
import type { MentionTarget } from "./mentions";

const AVATAR_SIZE = 28;
// The half row shows that the list scrolls.
const VISIBLE_ROW_COUNT = 3.5;

interface MentionPickerProps {
  targets: readonly MentionTarget[];
  onSelect(target: MentionTarget): void;
}

export function MentionPicker({ targets, onSelect }: MentionPickerProps): ReactNode {
  const styles = useStyles();

  function renderTarget({ item: target }: ListRenderItemInfo<MentionTarget>): ReactElement {
    return (
      <Touchable
        aria-label={`Mention ${target.name}`}
        onPress={() => onSelect(target)}
        style={styles.row}
      >
        <Decoration>
          {target.member ? (
            <Avatar person={target.member} size={AVATAR_SIZE} />
          ) : (
            <Icon icon={everyoneIcon} size={AVATAR_SIZE} />
          )}
        </Decoration>
        <Text weight="medium" numberOfLines={1} style={styles.name}>
          {target.member ? target.name : "Everyone"}
        </Text>
      </Touchable>
    );
  }

  return (
    <View role="group" aria-label="People to mention" style={styles.picker}>
      <FlatList
        data={targets}
        keyExtractor={({ member }) => member?.id ?? "everyone"}
        renderItem={renderTarget}
        keyboardShouldPersistTaps="always"
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  picker: {
    flexShrink: 1,
    maxHeight: sizes.touchTarget * VISIBLE_ROW_COUNT,
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    outlineOffset: -2,
  },
  name: { flex: 1 },
}));

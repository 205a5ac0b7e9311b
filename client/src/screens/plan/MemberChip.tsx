import checkIcon from "@iconify-icons/mdi/check";
import type { Member } from "@trailmuster/contract/members";
import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { Touchable, type TouchableProps } from "@/components/controls/Touchable";
import { Avatar } from "@/components/images/Avatar";
import { Decoration } from "@/components/images/Decoration";
import { Icon } from "@/components/images/Icon";
import { Text } from "@/components/text/Text";
import { sizes, spacing } from "@/core/theme";
import { createStyles, useTheme } from "@/hooks/useTheme";

const CHIP_HEIGHT = 32;

interface MemberChipProps extends Pick<TouchableProps, "role" | "aria-label" | "aria-checked"> {
  label: string;
  /** Without one, the chip is drawn as a vacancy. */
  member?: Member;
  onPress(): void;
}

export function MemberChip({ label, member, onPress, ...props }: MemberChipProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const isChecked = props["aria-checked"] === true;
  return (
    <Touchable aria-label={label} {...props} onPress={() => onPress()} style={styles.target}>
      <View
        style={[styles.chip, member ? styles.filled : styles.vacant, isChecked && styles.checked]}
      >
        {member && (
          <Decoration>
            <View style={styles.avatar}>
              <Avatar person={member} size={24} />
            </View>
          </Decoration>
        )}
        <Text variant="small" color={member ? "text" : "quiet"} style={styles.label}>
          {label}
        </Text>
        {isChecked && <Icon icon={checkIcon} size={16} color={colors.accent} />}
      </View>
    </Touchable>
  );
}

export function ChipGroup({ style, ...props }: ViewProps): ReactNode {
  return <View {...props} style={[useStyles().group, style]} />;
}

const useStyles = createStyles(({ colors, tints }) => ({
  group: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.sm },
  target: { maxWidth: "100%", minHeight: sizes.touchTarget, justifyContent: "center" },
  chip: {
    minHeight: CHIP_HEIGHT,
    marginVertical: 2,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: CHIP_HEIGHT / 2,
  },
  avatar: { marginLeft: -6 },
  filled: { backgroundColor: colors.track },
  vacant: { borderWidth: 1, borderStyle: "dashed", borderColor: colors.outline },
  checked: { backgroundColor: tints.blue.background },
  label: { flexShrink: 1 },
}));

import type { ReactNode } from "react";
import { View } from "react-native";
import { radii, spacing, type TintName } from "@/core/theme";
import { createStyles, useTheme } from "@/hooks/useTheme";
import { Text } from "../text/Text";

const MAX_DISPLAYED_COUNT = 99;
// A larger count would cover the icon that it is attached to.
const MAX_COUNT_SCALE = 1.3;

export interface BadgeProps {
  label: string;
  tint?: TintName;
}

export function Badge({ label, tint = "neutral" }: BadgeProps): ReactNode {
  const styles = useStyles();
  const { background, foreground } = useTheme().tints[tint];
  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
      <Text variant="caption" weight="semibold" style={{ color: foreground }}>
        {label}
      </Text>
    </View>
  );
}

export function UnreadBadge({ count }: { count: number }): ReactNode {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View accessible role="img" aria-label={`${count} unread`} style={styles.count}>
      <Text
        variant="caption"
        weight="semibold"
        color="onAccent"
        maxFontSizeMultiplier={MAX_COUNT_SCALE}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  count: {
    minWidth: 20,
    alignItems: "center",
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
}));

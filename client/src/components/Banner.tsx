import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radii, sizes, spacing, type TintName } from "@/core/theme";
import { useTheme } from "@/hooks/useTheme";
import { Icon, type IconData } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface BannerProps {
  icon: IconData;
  message: string;
  tint?: TintName;
  action?: { label: string; onPress(): void };
  /** Spans the screen under a header, without rounded corners. */
  fullWidth?: boolean;
}

export function Banner({
  icon,
  message,
  tint = "amber",
  action,
  fullWidth,
}: BannerProps): ReactNode {
  const { background, foreground: color } = useTheme().tints[tint];
  return (
    <View
      role="status"
      aria-live="polite"
      style={[styles.banner, !fullWidth && styles.rounded, { backgroundColor: background }]}
    >
      <Icon icon={icon} size={18} color={color} />
      <Text
        variant={fullWidth ? "caption" : "small"}
        weight="medium"
        style={[styles.message, { color }]}
      >
        {message}
      </Text>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text
            variant={fullWidth ? "caption" : "small"}
            weight="semibold"
            style={[styles.actionLabel, { color }]}
          >
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  rounded: { borderRadius: radii.control },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: {
    minWidth: sizes.touchTarget,
    maxWidth: "45%",
    minHeight: sizes.touchTarget,
    justifyContent: "center",
  },
  actionLabel: { textAlign: "right", textDecorationLine: "underline" },
});

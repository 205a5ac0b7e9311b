import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { IconData } from "@/core/iconData";
import { radii, sizes, spacing, type TintName } from "@/core/theme";
import { useIsTextLarge } from "@/hooks/useIsTextLarge";
import { useTheme } from "@/hooks/useTheme";
import { Touchable } from "../controls/Touchable";
import { Icon } from "../images/Icon";
import { Text } from "../text/Text";

// A full-width banner does not scroll away, so it must leave room for the screen's content.
const FULL_WIDTH_TEXT_PROPS = { variant: "caption", maxFontSizeMultiplier: 1.5 } as const;
const INLINE_TEXT_PROPS = { variant: "small" } as const;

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
  const textProps = fullWidth ? FULL_WIDTH_TEXT_PROPS : INLINE_TEXT_PROPS;
  const isStacked = useIsTextLarge();
  return (
    <View
      role="status"
      aria-live="polite"
      style={[
        styles.row,
        isStacked && styles.wrapping,
        !fullWidth && styles.rounded,
        { backgroundColor: background },
      ]}
    >
      {!isStacked && <Icon icon={icon} size={18} color={color} />}
      <Text
        {...textProps}
        weight="medium"
        style={[styles.message, !isStacked && styles.rowMessage, { color }]}
      >
        {message}
      </Text>
      {action && (
        <Touchable
          onPress={() => action.onPress()}
          style={[styles.action, !isStacked && styles.rowAction]}
        >
          <Text {...textProps} weight="semibold" style={[styles.actionLabel, { color }]}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  wrapping: { flexWrap: "wrap", justifyContent: "space-between" },
  rounded: { borderRadius: radii.control },
  message: { maxWidth: "100%", paddingVertical: spacing.sm },
  rowMessage: { flex: 1 },
  action: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: "center" },
  rowAction: { maxWidth: "45%" },
  actionLabel: { paddingVertical: spacing.sm, textAlign: "right", textDecorationLine: "underline" },
});

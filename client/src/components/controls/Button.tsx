import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import { Decoration } from "@/components/images/Decoration";
import type { IconData } from "@/core/iconData";
import { type ColorName, radii, sizes, spacing } from "@/core/theme";
import { createStyles, useTheme } from "@/hooks/useTheme";
import { Icon } from "../images/Icon";
import { Text } from "../text/Text";
import { Touchable, type TouchableProps } from "./Touchable";

const LABEL_COLORS = {
  primary: "onAccent",
  outlined: "accent",
  text: "accent",
  destructive: "onAccent",
} satisfies Record<string, ColorName>;

export interface ButtonProps extends Pick<TouchableProps, "aria-label" | "disabled" | "style"> {
  label: string;
  onPress(): void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconData;
  compact?: boolean;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  maxFontSizeMultiplier?: number;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  compact,
  loading,
  maxFontSizeMultiplier,
  disabled,
  style,
  ...props
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const labelColor = LABEL_COLORS[variant];
  const color = useTheme().colors[labelColor];
  return (
    <Touchable
      {...props}
      onPress={() => onPress()}
      disabled={disabled || loading}
      style={[styles.button, styles[variant], compact && styles.compact, style]}
    >
      {loading && <ActivityIndicator color={color} aria-hidden />}
      {icon && !loading && (
        <Decoration>
          <Icon icon={icon} size={20} color={color} />
        </Decoration>
      )}
      <Text
        variant={compact ? "small" : "body"}
        weight="semibold"
        color={labelColor}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    maxWidth: "100%",
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  primary: { backgroundColor: colors.accent },
  outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.line },
  text: {},
  destructive: { backgroundColor: colors.error },
  label: { flexShrink: 1, textAlign: "center" },
}));

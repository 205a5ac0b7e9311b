import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from "react-native";
import { type ColorName, fontFamilies, typography } from "@/core/theme";
import { useTheme } from "@/hooks/useTheme";

// The app's name fits one line of a 320-point screen up to this scale.
const MAX_DISPLAY_SCALE = 1.6;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  weight?: keyof typeof fontFamilies;
  color?: ColorName;
}

export function Text({
  variant = "body",
  weight,
  color = "text",
  style,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const fontFamily = weight ? fontFamilies[weight] : typography[variant].fontFamily;
  return (
    <NativeText
      maxFontSizeMultiplier={variant === "display" ? MAX_DISPLAY_SCALE : undefined}
      {...props}
      style={[styles[variant], { color: colors[color], fontFamily }, style]}
    />
  );
}

const styles = StyleSheet.create({ ...typography });

import { memo, type ReactNode } from "react";
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  StyleSheet,
  type TextStyle,
} from "react-native";
import { type ColorName, fontFamilies, typography } from "@/core/theme";
import { createStyles } from "@/hooks/useTheme";

type Variant = keyof typeof typography;

// A word of 12 letters fits one line of a 320-point screen up to these scales, a title in a card too.
const MAX_SCALES: Partial<Record<Variant, number>> = { display: 1.45, title: 1.8 };

interface TextProps extends NativeTextProps {
  variant?: Variant;
  weight?: keyof typeof fontFamilies;
  color?: ColorName;
}

export const Text = memo(function Text({
  variant = "body",
  weight,
  color = "text",
  style,
  ...props
}: TextProps): ReactNode {
  const colorStyles = useColorStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_SCALES[variant]}
      {...props}
      style={[
        styles.text,
        variantStyles[variant],
        weight && weightStyles[weight],
        colorStyles[color],
        style,
      ]}
    />
  );
});

/** Returns a style for each of `values`. An inline style would be processed on every render. */
function buildStyles(
  property: keyof TextStyle,
  values: Record<string, string>,
): Record<string, TextStyle> {
  return Object.fromEntries(
    Object.entries(values).map(([name, value]) => [name, { [property]: value }]),
  );
}

// Without it, a browser widens a row to its longest word, where a phone breaks the word.
const styles = StyleSheet.create({ text: { minWidth: 0 } });
const variantStyles = StyleSheet.create({ ...typography });
const weightStyles = StyleSheet.create(buildStyles("fontFamily", fontFamilies));
const useColorStyles = createStyles(({ colors }) => buildStyles("color", colors));

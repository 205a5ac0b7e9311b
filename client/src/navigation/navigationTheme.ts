import { DefaultTheme, type Theme as NavigationTheme } from "@react-navigation/native";
import { fontFamilies, type Theme } from "@/core/theme";

export function buildNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  const font = { fontFamily: fontFamilies.medium, fontWeight: "400" } as const;
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.accent,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.line,
      notification: colors.accent,
    },
    fonts: { regular: font, medium: font, bold: font, heavy: font },
  };
}

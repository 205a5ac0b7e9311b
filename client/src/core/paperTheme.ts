import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from "react-native-paper";
import { fontFamilies, radii, type Theme } from "./theme";

export function buildPaperTheme({ isDark, colors, tints }: Theme): MD3Theme {
  const base = isDark ? MD3DarkTheme : MD3LightTheme;
  const { card } = colors;
  return {
    ...base,
    roundness: radii.control,
    fonts: configureFonts({
      config: { fontFamily: fontFamilies.regular, fontWeight: "400", letterSpacing: 0 },
    }),
    colors: {
      ...base.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      primaryContainer: tints.blue.background,
      onPrimaryContainer: tints.blue.foreground,
      secondaryContainer: tints.blue.background,
      onSecondaryContainer: tints.blue.foreground,
      background: colors.page,
      onBackground: colors.text,
      surface: card,
      onSurface: colors.text,
      surfaceVariant: colors.track,
      onSurfaceVariant: colors.quiet,
      inverseSurface: colors.text,
      inverseOnSurface: colors.page,
      inversePrimary: tints.blue.background,
      outline: colors.outline,
      outlineVariant: colors.line,
      error: colors.error,
      backdrop: colors.scrim,
      elevation: {
        level0: "transparent",
        level1: card,
        level2: card,
        level3: card,
        level4: card,
        level5: card,
      },
    },
  };
}

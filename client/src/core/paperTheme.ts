import { configureFonts, DefaultTheme, type MD3Theme } from "react-native-paper";
import { fontFamilies, radii, type Theme } from "./theme";

// Paper's Babel plugin cannot narrow an import of MD3DarkTheme, which would bundle all of Paper.
export function buildPaperTheme({ isDark, colors, tints }: Theme): MD3Theme {
  const { card } = colors;
  return {
    ...DefaultTheme,
    dark: isDark,
    roundness: radii.control,
    fonts: configureFonts({
      config: { fontFamily: fontFamilies.regular, fontWeight: "400", letterSpacing: 0 },
    }),
    colors: {
      ...DefaultTheme.colors,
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

import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import type { PropsWithChildren, ReactNode } from "react";
import { useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";
import { fontSources } from "@/core/fonts";
import { buildPaperTheme } from "@/core/paperTheme";
import { darkTheme, lightTheme } from "@/core/theme";
import { ThemeContext } from "@/hooks/useTheme";

const lightPaperTheme = buildPaperTheme(lightTheme);
const darkPaperTheme = buildPaperTheme(darkTheme);

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const isDark = useColorScheme() === "dark";
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  if (!areFontsLoaded && !fontError) return null;
  return (
    <ThemeContext value={isDark ? darkTheme : lightTheme}>
      <PaperProvider theme={isDark ? darkPaperTheme : lightPaperTheme}>
        <StatusBar style="auto" />
        {children}
      </PaperProvider>
    </ThemeContext>
  );
}

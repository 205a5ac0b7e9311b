import { StatusBar } from "expo-status-bar";
import type { PropsWithChildren, ReactNode } from "react";
import { useColorScheme } from "react-native";
import { PaperProvider } from "react-native-paper";
import { registerFonts } from "@/core/fonts";
import { buildPaperTheme } from "@/core/paperTheme";
import { darkTheme, lightTheme } from "@/core/theme";
import { ThemeContext } from "@/hooks/useTheme";

registerFonts();

const lightPaperTheme = buildPaperTheme(lightTheme);
const darkPaperTheme = buildPaperTheme(darkTheme);

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const isDark = useColorScheme() === "dark";
  return (
    <ThemeContext value={isDark ? darkTheme : lightTheme}>
      <PaperProvider theme={isDark ? darkPaperTheme : lightPaperTheme}>
        <StatusBar style="auto" />
        {children}
      </PaperProvider>
    </ThemeContext>
  );
}

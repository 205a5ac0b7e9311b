import { fontFamilies } from "./fonts";

const lightColors = {
  page: "#F8FAFC",
  card: "#FFFFFF",
  line: "#E2E8F0",
  /** Borders of inputs and switches, which need a contrast of 3. */
  outline: "#8190A5",
  track: "#E8EDF4",
  /** The selected segment on a track. */
  thumb: "#FFFFFF",
  text: "#0F172A",
  quiet: "#56657A",
  accent: "#2563EB",
  onAccent: "#FFFFFF",
  success: "#15803D",
  warning: "#B45309",
  error: "#DC2626",
  scrim: "rgba(15, 23, 42, 0.72)",
  /** Text on the scrim and on avatar colors. */
  onDark: "#FFFFFF",
};
export type ColorName = keyof typeof lightColors;

export type TintName = "neutral" | "blue" | "green" | "amber" | "red" | "cyan";

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  tints: Record<TintName, { background: string; foreground: string }>;
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  tints: {
    neutral: { background: "#F1F5F9", foreground: "#475569" },
    blue: { background: "#DBEAFE", foreground: "#1D4ED8" },
    green: { background: "#DCFCE7", foreground: "#166534" },
    amber: { background: "#FEF3C7", foreground: "#92400E" },
    red: { background: "#FEE2E2", foreground: "#B91C1C" },
    cyan: { background: "#CFFAFE", foreground: "#155E75" },
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: {
    page: "#0B1220",
    card: "#162033",
    line: "#2A374D",
    outline: "#6B7C96",
    track: "#232F45",
    thumb: "#32415B",
    text: "#F1F5F9",
    quiet: "#A3B1C6",
    accent: "#7DB0FF",
    onAccent: "#0B1220",
    success: "#4ADE80",
    warning: "#FBBF24",
    error: "#F87171",
    scrim: "rgba(2, 6, 23, 0.76)",
    onDark: "#FFFFFF",
  },
  tints: {
    neutral: { background: "#232F45", foreground: "#CBD5E1" },
    blue: { background: "#1B3461", foreground: "#A9CBFF" },
    green: { background: "#12382A", foreground: "#86EFAC" },
    amber: { background: "#3F2F10", foreground: "#FCD34D" },
    red: { background: "#471D24", foreground: "#FCA5A5" },
    cyan: { background: "#103744", foreground: "#67E8F9" },
  },
};

export const avatarColors = [
  "#0E7490",
  "#BE185D",
  "#B45309",
  "#4338CA",
  "#15803D",
  "#1D4ED8",
  "#B91C1C",
  "#A21CAF",
] as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radii = { control: 8, card: 12, round: 999 } as const;
export const sizes = { touchTarget: 44, control: 48, contentWidth: 720, formWidth: 440 } as const;

export const centeredColumn = {
  width: "100%",
  maxWidth: sizes.contentWidth,
  alignSelf: "center",
} as const;
export const breakpoints = { wide: 768, extraWide: 1080 } as const;

export { fontFamilies };

export const typography = {
  display: { fontSize: 28, lineHeight: 36, fontFamily: fontFamilies.bold, letterSpacing: -0.5 },
  title: { fontSize: 20, lineHeight: 28, fontFamily: fontFamilies.bold },
  body: { fontSize: 16, lineHeight: 22, fontFamily: fontFamilies.regular },
  small: { fontSize: 14, lineHeight: 20, fontFamily: fontFamilies.regular },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: fontFamilies.regular },
} as const;

/** The app's light palette, for the mails and pages that the server renders. */
export const brandColors = {
  page: "#F8FAFC",
  card: "#FFFFFF",
  line: "#E2E8F0",
  text: "#0F172A",
  quiet: "#56657A",
  accent: "#2563EB",
  onAccent: "#FFFFFF",
} as const;

export const darkBrandColors: Record<keyof typeof brandColors, string> = {
  page: "#0B1220",
  card: "#162033",
  line: "#2A374D",
  text: "#F1F5F9",
  quiet: "#A3B1C6",
  accent: "#7DB0FF",
  onAccent: "#0B1220",
};

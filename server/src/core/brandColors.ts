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

// Times of day as `HH:MM`, with no date or time zone, so that a clock change cannot shift one.

export type DayPeriod = "am" | "pm";

const TIME_PATTERN = /^(\d{1,2})(?:[:.h]?([0-5]\d))?\s*(?:([ap])\.?\s*m?\.?)?$/;
const NAMED_TIMES = new Map([
  ["noon", "12:00"],
  ["midnight", "00:00"],
]);

/** Formats "18:30" as "6:30 PM". */
export function formatClockTime(time: string): string {
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? "AM" : "PM"}`;
}

/**
 * Reads "6:30 pm", "6p", "18.30" or "0630". If `text` could be either half of the day,
 * `inferPeriod` may choose one for its hour, from 1 to 12.
 */
export function parseClockTime(
  text: string,
  inferPeriod?: (hour: number) => DayPeriod | undefined,
): { time: string } | { error: string } {
  const normalizedText = text.trim().toLowerCase();
  const namedTime = NAMED_TIMES.get(normalizedText);
  if (namedTime) return { time: namedTime };

  const [, hourText, minuteText = "00", periodLetter] = TIME_PATTERN.exec(normalizedText) ?? [];
  const hour = Number(hourText);
  if (!hourText || hour > (periodLetter === "a" ? 12 : 23)) {
    return { error: "Type a time such as 7:30 AM or 19:30." };
  }
  const buildTime = (hourOfDay: number): { time: string } => ({
    time: `${String(hourOfDay).padStart(2, "0")}:${minuteText}`,
  });
  if (!periodLetter && (hour > 12 || hourText.startsWith("0"))) return buildTime(hour);

  const period = periodLetter ? `${periodLetter}m` : inferPeriod?.(hour);
  if (!period) return { error: `Add AM or PM to ${hour}:${minuteText}.` };
  return buildTime((hour % 12) + (period === "pm" ? 12 : 0));
}

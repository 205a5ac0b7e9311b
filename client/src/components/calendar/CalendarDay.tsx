import type { DateRange } from "@trailmuster/contract/datePolls";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { createContext, type ReactNode, useContext } from "react";
import { View } from "react-native";
import type { DateData } from "react-native-calendars";
import { radii, sizes } from "@/core/theme";
import { createStyles } from "@/hooks/useTheme";
import { Touchable } from "../controls/Touchable";
import { Text } from "../text/Text";

/** Seven columns of two digits fit a 320-point screen up to this scale. */
export const MAX_CALENDAR_TEXT_SCALE = 1.6;
const MARKER_SIZE = 40;

export interface CalendarSelection {
  range?: DateRange;
  /** Separate dates, each shown with its position in this list. */
  rankedDates?: readonly string[];
  minDate?: string;
  onSelect(date: string): void;
}

/** react-native-calendars passes no custom props to its `dayComponent`. */
export const CalendarContext = createContext<(CalendarSelection & { today: string }) | null>(null);

function describeDay(
  date: string,
  { isToday, isSelected, rank }: { isToday: boolean; isSelected: boolean; rank: number },
): string {
  const fullDate = format(parseISO(date), "EEEE, MMMM d, yyyy");
  return [fullDate, isToday && "today", isSelected && "selected", rank > 0 && `choice ${rank}`]
    .filter(Boolean)
    .join(", ");
}

export function CalendarDay({ date }: { date?: DateData }): ReactNode {
  const styles = useStyles();
  const calendar = useContext(CalendarContext);
  if (!date || !calendar) return null;

  const { dateString, day } = date;
  const { today, range, rankedDates = [], minDate, onSelect } = calendar;
  const isToday = dateString === today;
  const isStart = dateString === range?.startDate;
  const isEnd = dateString === range?.endDate;
  const rank = rankedDates.indexOf(dateString) + 1;
  const isSelected = isStart || isEnd || rank > 0;
  const isInRange = range && range.startDate <= dateString && dateString <= range.endDate;
  return (
    <Touchable
      aria-label={describeDay(dateString, { isToday, isSelected, rank })}
      disabled={minDate !== undefined && dateString < minDate}
      onPress={() => onSelect(dateString)}
      style={styles.cell}
    >
      {isInRange && (
        <View style={[styles.band, isStart && styles.bandStart, isEnd && styles.bandEnd]} />
      )}
      <View style={[styles.marker, isToday && styles.today, isSelected && styles.selected]}>
        <Text
          weight={isSelected ? "semibold" : "regular"}
          color={isSelected ? "onAccent" : "text"}
          maxFontSizeMultiplier={MAX_CALENDAR_TEXT_SCALE}
        >
          {day}
        </Text>
        {rank > 0 && (
          <View style={styles.rank}>
            <Text variant="caption" weight="semibold" color="accent" allowFontScaling={false}>
              {rank}
            </Text>
          </View>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, tints }) => ({
  cell: {
    height: sizes.touchTarget,
    alignSelf: "stretch",
    alignItems: "center",
    justifyContent: "center",
  },
  band: {
    position: "absolute",
    left: 0,
    right: 0,
    height: MARKER_SIZE,
    backgroundColor: tints.blue.background,
  },
  bandStart: { left: "50%" },
  bandEnd: { right: "50%" },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
  },
  rank: {
    position: "absolute",
    top: -2,
    right: -4,
    minWidth: 18,
    alignItems: "center",
    borderWidth: 1,
    borderColor: colors.accent,
    borderRadius: radii.round,
    backgroundColor: colors.card,
  },
  today: { borderWidth: 1, borderColor: colors.accent },
  selected: { backgroundColor: colors.accent },
}));

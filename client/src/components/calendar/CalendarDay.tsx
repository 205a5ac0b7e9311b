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

export interface DateRange {
  startDate: string;
  endDate: string;
}

interface CalendarState {
  today: string;
  selection: DateRange | undefined;
  minDate: string | undefined;
  onSelect(date: string): void;
}

/** react-native-calendars passes no custom props to its `dayComponent`. */
export const CalendarContext = createContext<CalendarState | null>(null);

export function CalendarDay({ date }: { date?: DateData }): ReactNode {
  const styles = useStyles();
  const calendar = useContext(CalendarContext);
  if (!date || !calendar) return null;

  const { dateString, day } = date;
  const { today, selection, minDate, onSelect } = calendar;
  const isToday = dateString === today;
  const isStart = dateString === selection?.startDate;
  const isEnd = dateString === selection?.endDate;
  const isSelected = isStart || isEnd;
  const isInRange =
    selection && selection.startDate <= dateString && dateString <= selection.endDate;
  const fullDate = format(parseISO(dateString), "EEEE, MMMM d, yyyy");
  return (
    <Touchable
      aria-label={[fullDate, isToday && "today", isSelected && "selected"]
        .filter(Boolean)
        .join(", ")}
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
  today: { borderWidth: 1, borderColor: colors.accent },
  selected: { backgroundColor: colors.accent },
}));

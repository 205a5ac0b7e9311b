import { getLocalDate } from "@trailmuster/contract/dates";
import { parseISO } from "date-fns/parseISO";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Calendar } from "react-native-calendars";
import { spacing } from "@/core/theme";
import { useNow } from "@/hooks/useNow";
import { Text } from "../text/Text";
import {
  CalendarContext,
  CalendarDay,
  type CalendarSelection,
  MAX_CALENDAR_TEXT_SCALE,
} from "./CalendarDay";
import { CalendarHeader } from "./CalendarHeader";
import { MonthList } from "./MonthList";

const CALENDAR_THEME = { calendarBackground: "transparent", weekVerticalMargin: 0 };
const WEEKDAYS = ["Su", "Mo", "Tu", "We", "Th", "Fr", "Sa"];

function WeekdayRow(): ReactNode {
  return (
    <View aria-hidden style={styles.weekdays}>
      {WEEKDAYS.map(weekday => (
        <Text
          key={weekday}
          variant="caption"
          weight="medium"
          color="quiet"
          maxFontSizeMultiplier={MAX_CALENDAR_TEXT_SCALE}
          style={styles.weekday}
        >
          {weekday}
        </Text>
      ))}
    </View>
  );
}

interface MonthCalendarProps extends CalendarSelection {
  /** The calendar opens on this date's month, or on the current month without one. */
  initialDate: string | null | undefined;
}

/** Spans the width of a `Dialog`. Every date is `YYYY-MM-DD`. */
export function MonthCalendar({ initialDate, ...selection }: MonthCalendarProps): ReactNode {
  const today = getLocalDate(useNow());
  const [month, setMonth] = useState(() => parseISO(initialDate || today));
  const [isListingMonths, setIsListingMonths] = useState(false);
  const shownDate = getLocalDate(month.getTime());

  function selectMonth(selectedMonth: Date): void {
    setMonth(selectedMonth);
    setIsListingMonths(false);
  }

  return (
    <View style={styles.calendar}>
      <CalendarHeader
        month={month}
        isListingMonths={isListingMonths}
        onChange={setMonth}
        onToggleMonths={() => setIsListingMonths(!isListingMonths)}
      />
      {isListingMonths ? (
        <MonthList shownMonth={month} onSelect={selectMonth} />
      ) : (
        <CalendarContext value={{ ...selection, today }}>
          <Calendar
            key={shownDate}
            current={shownDate}
            hideExtraDays
            customHeader={WeekdayRow}
            dayComponent={CalendarDay}
            theme={CALENDAR_THEME}
          />
        </CalendarContext>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The height of a six-week month, so that the arrows stay in position from month to month.
  calendar: { minHeight: 340, marginHorizontal: -spacing.xl },
  weekdays: { flexDirection: "row", paddingBottom: spacing.sm },
  weekday: { flex: 1, textAlign: "center" },
});

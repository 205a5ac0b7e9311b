import { getLocalDate } from "@trailmuster/contract/dates";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Calendar } from "react-native-calendars";
import { spacing } from "@/core/theme";
import { useNow } from "@/hooks/useNow";
import { Button } from "../controls/Button";
import { Dialog } from "../dialogs/Dialog";
import { CalendarContext, CalendarDay, type DateRange } from "./CalendarDay";
import { CalendarHeader } from "./CalendarHeader";

const CALENDAR_THEME = { calendarBackground: "transparent", weekVerticalMargin: 0 };

/** Every date is `YYYY-MM-DD`. */
interface DatePickerDialogProps {
  title: string;
  /** The calendar opens on this date's month, or on the current month without one. */
  value: string | null | undefined;
  /** Highlighted in place of `value`. */
  range?: DateRange;
  minDate?: string;
  /** Called as soon as a day is pressed. The caller closes the dialog. */
  onSelect(date: string): void;
  onDismiss(): void;
}

export function DatePickerDialog({
  title,
  value,
  range,
  minDate,
  onSelect,
  onDismiss,
}: DatePickerDialogProps): ReactNode {
  const today = getLocalDate(useNow());
  const selection = range ?? (value ? { startDate: value, endDate: value } : undefined);
  return (
    <Dialog
      title={title}
      onDismiss={onDismiss}
      actions={<Button variant="text" label="Cancel" onPress={onDismiss} />}
    >
      <CalendarContext value={{ today, selection, minDate, onSelect }}>
        <Calendar
          current={value || today}
          hideExtraDays
          customHeader={CalendarHeader}
          dayComponent={CalendarDay}
          theme={CALENDAR_THEME}
          style={styles.calendar}
        />
      </CalendarContext>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  // The height of a six-week month, so that the arrows stay in position from month to month.
  calendar: { minHeight: 340, marginHorizontal: -spacing.xl },
});

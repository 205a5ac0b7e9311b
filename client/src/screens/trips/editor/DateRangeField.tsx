import type { DateRange } from "@trailmuster/contract/datePolls";
import { type ReactNode, useState } from "react";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { DateButton } from "@/components/calendar/DateButton";
import { DatePickerDialog } from "@/components/calendar/DatePickerDialog";
import { SegmentedControl } from "@/components/controls/SegmentedControl";
import { FieldError } from "@/components/forms/FieldError";
import { FieldLabel } from "@/components/forms/FieldLabel";
import { Text } from "@/components/text/Text";
import { spacing } from "@/core/theme";
import { useIsTextLarge } from "@/hooks/useIsTextLarge";
import type { TripFormControl } from "./tripForm";

const MODE_OPTIONS = [
  { value: "exact", label: "Exact dates" },
  { value: "tentative", label: "Sometime between" },
] as const;

const MODE_TEXTS = {
  exact: {
    startDate: "Start date",
    endDate: "End date",
    missingDates: "Choose the dates, or “Sometime between” if they aren't set yet.",
  },
  tentative: {
    startDate: "Earliest date",
    endDate: "Latest date",
    missingDates: "Choose the earliest and the latest date.",
  },
};

interface DateRangeFieldProps {
  control: TripFormControl;
  onChange(): void;
}

/** A new trip's dates are "" until they are chosen. */
export function DateRangeField({ control, onChange }: DateRangeFieldProps): ReactNode {
  const isStacked = useIsTextLarge();
  const start = useController({ control, name: "startDate" });
  const end = useController({ control, name: "endDate" });
  const tentative = useController({ control, name: "datesTentative" }).field;
  const [editedName, setEditedName] = useState<keyof DateRange | null>(null);
  const range = { startDate: start.field.value, endDate: end.field.value };
  const mode = tentative.value ? "tentative" : "exact";
  const texts = MODE_TEXTS[mode];
  const error = start.fieldState.error ?? end.fieldState.error;

  /** A start after the end moves the end with it, and the calendar goes on to ask for the end. */
  function selectStartDate(date: string): void {
    const isAfterEnd = date > range.endDate;
    start.field.onChange(date);
    if (isAfterEnd) end.field.onChange(date);
    setEditedName(isAfterEnd ? "endDate" : null);
    onChange();
  }

  function selectEndDate(date: string): void {
    end.field.onChange(date);
    setEditedName(null);
    onChange();
  }

  return (
    <View style={styles.field}>
      <FieldLabel text="When" />
      <SegmentedControl
        label="When"
        options={MODE_OPTIONS}
        value={mode}
        onChange={value => tentative.onChange(value === "tentative")}
      />
      <View style={styles.row}>
        <DateButton
          label={texts.startDate}
          date={range.startDate}
          isInvalid={start.fieldState.invalid}
          onPress={() => setEditedName("startDate")}
          style={isStacked ? styles.fullWidth : styles.column}
        />
        <DateButton
          label={texts.endDate}
          date={range.endDate}
          isInvalid={end.fieldState.invalid}
          onPress={() => setEditedName(range.startDate ? "endDate" : "startDate")}
          style={isStacked ? styles.fullWidth : styles.column}
        />
      </View>
      <FieldError message={error && (range.startDate ? error.message : texts.missingDates)} />
      {tentative.value && !error && (
        <Text variant="caption" color="quiet">
          Set the real dates later, from the crew's answers or a lottery win.
        </Text>
      )}
      {editedName && (
        <DatePickerDialog
          title={texts[editedName]}
          value={range[editedName]}
          range={range}
          onSelect={editedName === "startDate" ? selectStartDate : selectEndDate}
          onDismiss={() => setEditedName(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm, marginTop: spacing.sm },
  column: { flex: 1 },
  fullWidth: { width: "100%" },
});

import calendarIcon from "@iconify-icons/mdi/calendar-blank-outline";
import { type ReactNode, useState } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";
import { DatePickerDialog } from "@/components/calendar/DatePickerDialog";
import { Touchable } from "@/components/controls/Touchable";
import { FieldError } from "@/components/forms/FieldError";
import { Icon } from "@/components/images/Icon";
import { Text } from "@/components/text/Text";
import { radii, sizes, spacing } from "@/core/theme";
import { useIsTextLarge } from "@/hooks/useIsTextLarge";
import { useNow } from "@/hooks/useNow";
import { createStyles } from "@/hooks/useTheme";
import { formatWeekday } from "../tripDates";
import type { TripFormControl } from "./tripForm";

const LABELS = { startDate: "Start date", endDate: "End date" };
type DateName = keyof typeof LABELS;

interface DateButtonProps {
  label: string;
  date: string;
  isInvalid: boolean;
  onPress(): void;
}

function DateButton({ label, date, isInvalid, onPress }: DateButtonProps): ReactNode {
  const styles = useStyles();
  const isStacked = useIsTextLarge();
  const dateText = formatWeekday(date, useNow());
  return (
    <View style={[styles.field, isStacked ? styles.fullWidth : styles.column]}>
      <Text variant="small" weight="medium" color="quiet" aria-hidden>
        {label}
      </Text>
      <Touchable
        aria-label={`${label}, ${dateText}`}
        onPress={onPress}
        style={[styles.button, isInvalid && styles.invalid]}
      >
        <Text style={styles.column}>{dateText}</Text>
        <Icon icon={calendarIcon} size={18} />
      </Touchable>
    </View>
  );
}

interface DateRangeFieldProps {
  control: TripFormControl;
  onChange(): void;
}

export function DateRangeField({ control, onChange }: DateRangeFieldProps): ReactNode {
  const styles = useStyles();
  const start = useController({ control, name: "startDate" });
  const end = useController({ control, name: "endDate" });
  const [editedName, setEditedName] = useState<DateName | null>(null);
  const range = { startDate: start.field.value, endDate: end.field.value };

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
      <View style={styles.row}>
        <DateButton
          label={LABELS.startDate}
          date={range.startDate}
          isInvalid={start.fieldState.invalid}
          onPress={() => setEditedName("startDate")}
        />
        <DateButton
          label={LABELS.endDate}
          date={range.endDate}
          isInvalid={end.fieldState.invalid}
          onPress={() => setEditedName("endDate")}
        />
      </View>
      <FieldError message={(start.fieldState.error ?? end.fieldState.error)?.message} />
      {editedName && (
        <DatePickerDialog
          title={LABELS[editedName]}
          value={range[editedName]}
          range={range}
          onSelect={editedName === "startDate" ? selectStartDate : selectEndDate}
          onDismiss={() => setEditedName(null)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: spacing.xs },
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  column: { flex: 1 },
  fullWidth: { width: "100%" },
  button: {
    flexGrow: 1,
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.error },
}));

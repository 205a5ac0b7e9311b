import calendarIcon from "@iconify-icons/mdi/calendar-outline";
import closeIcon from "@iconify-icons/mdi/close";
import { formatDay, getLocalDate } from "@trailmuster/contract/dates";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { DatePickerDialog } from "@/components/calendar/DatePickerDialog";
import { Button } from "@/components/controls/Button";
import { IconButton } from "@/components/controls/IconButton";
import { Text } from "@/components/text/Text";
import { spacing } from "@/core/theme";
import { useNow } from "@/hooks/useNow";

interface AcceptByFieldProps {
  value: string | null;
  onChange(date: string | null): void;
}

export function AcceptByField({ value, onChange }: AcceptByFieldProps): ReactNode {
  const nowMs = useNow();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectDate(date: string): void {
    onChange(date);
    setIsPickerOpen(false);
  }

  return (
    <View style={styles.field}>
      <View style={styles.controls}>
        <Button
          variant="outlined"
          icon={calendarIcon}
          label={value ? `Accept by ${formatDay(value, nowMs)}` : "Add accept-by date"}
          onPress={() => setIsPickerOpen(true)}
          style={styles.dateButton}
        />
        {value && (
          <IconButton
            icon={closeIcon}
            label="Clear accept-by date"
            onPress={() => onChange(null)}
          />
        )}
      </View>
      <Text variant="caption" color="quiet">
        A win lapses unless you accept it on the booking site. We'll remind you the day before.
      </Text>
      {isPickerOpen && (
        <DatePickerDialog
          title="Accept by"
          value={value}
          minDate={getLocalDate(nowMs)}
          onSelect={selectDate}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  controls: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  dateButton: { flex: 1 },
});

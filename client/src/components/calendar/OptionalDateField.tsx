import closeIcon from "@iconify-icons/mdi/close";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/core/theme";
import { IconButton } from "../controls/IconButton";
import { Text } from "../text/Text";
import { DateButton } from "./DateButton";
import { DatePickerDialog } from "./DatePickerDialog";

interface OptionalDateFieldProps {
  label: string;
  hint?: string;
  value: string | null;
  /** Without a `value`, the calendar opens on this date's month. */
  initialDate?: string;
  minDate?: string;
  onChange(date: string | null): void;
}

export function OptionalDateField({
  label,
  hint,
  value,
  onChange,
  ...pickerProps
}: OptionalDateFieldProps): ReactNode {
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectDate(date: string): void {
    onChange(date);
    setIsPickerOpen(false);
  }

  return (
    <View style={styles.field}>
      <View style={styles.controls}>
        <DateButton
          label={label}
          date={value}
          onPress={() => setIsPickerOpen(true)}
          style={styles.date}
        />
        {value && (
          <IconButton icon={closeIcon} label={`Clear “${label}”`} onPress={() => onChange(null)} />
        )}
      </View>
      {hint ? (
        <Text variant="caption" color="quiet">
          {hint}
        </Text>
      ) : null}
      {isPickerOpen && (
        <DatePickerDialog
          {...pickerProps}
          title={label}
          value={value}
          onSelect={selectDate}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  controls: { flexDirection: "row", alignItems: "flex-end", gap: spacing.xs },
  date: { flex: 1 },
});

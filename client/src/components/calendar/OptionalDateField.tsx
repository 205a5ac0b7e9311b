import closeIcon from "@iconify-icons/mdi/close";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/core/theme";
import { IconButton } from "../controls/IconButton";
import { DateField, type DateFieldProps } from "../forms/DateField";
import { Text } from "../text/Text";

interface OptionalDateFieldProps extends DateFieldProps {
  hint?: string;
  onChange(date: string | null): void;
}

export function OptionalDateField({ hint, ...props }: OptionalDateFieldProps): ReactNode {
  const { label, value, onChange } = props;
  return (
    <View style={styles.field}>
      <View style={styles.controls}>
        <DateField {...props} style={styles.date} />
        {value && (
          <IconButton icon={closeIcon} label={`Clear “${label}”`} onPress={() => onChange(null)} />
        )}
      </View>
      {hint ? (
        <Text variant="caption" color="quiet">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  controls: { flexDirection: "row", alignItems: "flex-end", gap: spacing.xs },
  date: { flex: 1 },
});

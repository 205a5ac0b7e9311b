import previousYearIcon from "@iconify-icons/mdi/chevron-double-left";
import nextYearIcon from "@iconify-icons/mdi/chevron-double-right";
import previousMonthIcon from "@iconify-icons/mdi/chevron-left";
import nextMonthIcon from "@iconify-icons/mdi/chevron-right";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/core/theme";
import { IconButton } from "../controls/IconButton";
import { Text } from "../text/Text";
import { MAX_CALENDAR_TEXT_SCALE } from "./CalendarDay";

const WEEKDAYS = ["Su", "Mo", "Tu", "We", "Th", "Fr", "Sa"];

/** What react-native-calendars passes to its `customHeader`. */
interface CalendarHeaderProps {
  month: { toString(pattern: string): string };
  addMonth(count: number): void;
}

export function CalendarHeader({ month, addMonth }: CalendarHeaderProps): ReactNode {
  return (
    <View>
      <View style={styles.row}>
        <IconButton
          repeatable
          icon={previousYearIcon}
          label="Previous year"
          onPress={() => addMonth(-12)}
        />
        <IconButton
          repeatable
          icon={previousMonthIcon}
          label="Previous month"
          onPress={() => addMonth(-1)}
        />
        <Text weight="semibold" aria-live="polite" style={styles.label}>
          {month.toString("MMM yyyy")}
        </Text>
        <IconButton
          repeatable
          icon={nextMonthIcon}
          label="Next month"
          onPress={() => addMonth(1)}
        />
        <IconButton repeatable icon={nextYearIcon} label="Next year" onPress={() => addMonth(12)} />
      </View>
      <View aria-hidden style={styles.row}>
        {WEEKDAYS.map(weekday => (
          <Text
            key={weekday}
            variant="caption"
            weight="medium"
            color="quiet"
            maxFontSizeMultiplier={MAX_CALENDAR_TEXT_SCALE}
            style={styles.label}
          >
            {weekday}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingBottom: spacing.sm },
  label: { flex: 1, textAlign: "center" },
});

import { format } from "date-fns/format";
import { isSameMonth } from "date-fns/isSameMonth";
import type { ReactNode } from "react";
import { View } from "react-native";
import { radii, sizes, spacing } from "@/core/theme";
import { createStyles } from "@/hooks/useTheme";
import { Touchable } from "../controls/Touchable";
import { Text } from "../text/Text";
import { MAX_CALENDAR_TEXT_SCALE } from "./CalendarDay";

interface MonthListProps {
  /** The list holds the twelve months of this month's year. */
  shownMonth: Date;
  onSelect(month: Date): void;
}

export function MonthList({ shownMonth, onSelect }: MonthListProps): ReactNode {
  const styles = useStyles();
  const months = Array.from(
    { length: 12 },
    (_, index) => new Date(shownMonth.getFullYear(), index),
  );
  return (
    <View style={styles.list}>
      {months.map(month => {
        const isShown = isSameMonth(month, shownMonth);
        return (
          <View key={month.getMonth()} style={styles.cell}>
            <Touchable
              aria-label={format(month, "MMMM yyyy")}
              onPress={() => onSelect(month)}
              style={[styles.month, isShown && styles.shown]}
            >
              <Text
                weight={isShown ? "semibold" : "regular"}
                maxFontSizeMultiplier={MAX_CALENDAR_TEXT_SCALE}
              >
                {format(month, "MMM")}
              </Text>
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ tints }) => ({
  list: { flexDirection: "row", flexWrap: "wrap", paddingHorizontal: spacing.sm },
  cell: { width: "33.33%", padding: spacing.sm },
  month: {
    height: sizes.control,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.round,
  },
  shown: { backgroundColor: tints.blue.background },
}));

import previousIcon from "@iconify-icons/mdi/chevron-left";
import nextIcon from "@iconify-icons/mdi/chevron-right";
import expandIcon from "@iconify-icons/mdi/menu-down";
import collapseIcon from "@iconify-icons/mdi/menu-up";
import { addMonths } from "date-fns/addMonths";
import { format } from "date-fns/format";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radii, sizes, spacing } from "@/core/theme";
import { IconButton } from "../controls/IconButton";
import { Touchable } from "../controls/Touchable";
import { Icon } from "../images/Icon";
import { Text } from "../text/Text";
import { MAX_CALENDAR_TEXT_SCALE } from "./CalendarDay";

interface CalendarHeaderProps {
  month: Date;
  /** While the months are listed, the arrows step by a year. */
  isListingMonths: boolean;
  onChange(month: Date): void;
  onToggleMonths(): void;
}

export function CalendarHeader({
  month,
  isListingMonths,
  onChange,
  onToggleMonths,
}: CalendarHeaderProps): ReactNode {
  const unit = isListingMonths ? "year" : "month";
  const monthCount = isListingMonths ? 12 : 1;
  const title = format(month, isListingMonths ? "yyyy" : "MMM yyyy");
  return (
    <View style={styles.row}>
      <IconButton
        repeatable
        icon={previousIcon}
        label={`Previous ${unit}`}
        onPress={() => onChange(addMonths(month, -monthCount))}
      />
      <Touchable
        aria-label={`${title}, choose a month`}
        aria-expanded={isListingMonths}
        onPress={onToggleMonths}
        style={styles.title}
      >
        <Text weight="semibold" aria-live="polite" maxFontSizeMultiplier={MAX_CALENDAR_TEXT_SCALE}>
          {title}
        </Text>
        <Icon icon={isListingMonths ? collapseIcon : expandIcon} />
      </Touchable>
      <IconButton
        repeatable
        icon={nextIcon}
        label={`Next ${unit}`}
        onPress={() => onChange(addMonths(month, monthCount))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.sm,
  },
  title: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.md,
    borderRadius: radii.control,
  },
});

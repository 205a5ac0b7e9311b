import calendarIcon from "@iconify-icons/mdi/calendar-blank-outline";
import { formatWeekday } from "@trailmuster/contract/dates";
import type { ReactNode } from "react";
import { View } from "react-native";
import { radii, sizes, spacing } from "@/core/theme";
import { useNow } from "@/hooks/useNow";
import { createStyles } from "@/hooks/useTheme";
import { Touchable, type TouchableProps } from "../controls/Touchable";
import { Icon } from "../images/Icon";
import { Text } from "../text/Text";

interface DateButtonProps extends Pick<TouchableProps, "style"> {
  label: string;
  /** Null or "" until a date is chosen. */
  date: string | null;
  isInvalid?: boolean;
  onPress(): void;
}

/** A date in the shape of a text field. The caller opens the calendar. */
export function DateButton({ label, date, isInvalid, onPress, style }: DateButtonProps): ReactNode {
  const styles = useStyles();
  const nowMs = useNow();
  const dateText = date ? formatWeekday(date, nowMs) : "Choose";
  return (
    <View style={[styles.field, style]}>
      <Text variant="small" weight="medium" color="quiet" aria-hidden>
        {label}
      </Text>
      <Touchable
        aria-label={`${label}, ${dateText}`}
        onPress={onPress}
        style={[styles.button, isInvalid && styles.invalid]}
      >
        <Text color={date ? "text" : "quiet"} style={styles.date}>
          {dateText}
        </Text>
        <Icon icon={calendarIcon} size={18} />
      </Touchable>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: spacing.xs },
  date: { flex: 1 },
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

import calendarIcon from "@iconify-icons/mdi/calendar-blank-outline";
import { formatWeekday } from "@trailmuster/contract/dates";
import type { ReactNode } from "react";
import { useNow } from "@/hooks/useNow";
import { PickerField, type PickerFieldProps } from "../forms/PickerField";

interface DateButtonProps extends Pick<PickerFieldProps, "label" | "isInvalid" | "onPress"> {
  /** Null or "" until a date is chosen. */
  date: string | null;
  style?: PickerFieldProps["containerStyle"];
}

/** A date in the shape of a text field. The caller opens the calendar. */
export function DateButton({ date, style, ...props }: DateButtonProps): ReactNode {
  const nowMs = useNow();
  const dateText = date ? formatWeekday(date, nowMs) : undefined;
  return <PickerField {...props} valueText={dateText} icon={calendarIcon} containerStyle={style} />;
}

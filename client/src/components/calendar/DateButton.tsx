import calendarIcon from "@iconify-icons/mdi/calendar-blank-outline";
import { formatDay, formatWeekday } from "@trailmuster/contract/dates";
import type { ReactNode } from "react";
import { useNow } from "@/hooks/useNow";
import { PickerField, type PickerFieldProps } from "../forms/PickerField";

export interface DateButtonProps
  extends Pick<PickerFieldProps, "label" | "error" | "isInvalid" | "onPress"> {
  /** Null or "" until a date is chosen. */
  date: string | null;
  hideWeekday?: boolean;
  style?: PickerFieldProps["containerStyle"];
}

/** A date in the shape of a text field. The caller opens the calendar. */
export function DateButton({ date, hideWeekday, style, ...props }: DateButtonProps): ReactNode {
  const nowMs = useNow();
  const formatDate = hideWeekday ? formatDay : formatWeekday;
  const dateText = date ? formatDate(date, nowMs) : undefined;
  return <PickerField {...props} valueText={dateText} icon={calendarIcon} containerStyle={style} />;
}

import calendarIcon from "@iconify-icons/mdi/calendar-blank-outline";
import { formatDay } from "@trailmuster/contract/dates";
import { type ReactNode, useState } from "react";
import { useNow } from "@/hooks/useNow";
import { DatePickerDialog } from "../calendar/DatePickerDialog";
import { PickerField, type PickerFieldProps } from "./PickerField";

interface DateFieldProps extends Pick<PickerFieldProps, "label" | "error" | "containerStyle"> {
  /** `YYYY-MM-DD`. */
  value: string;
  onChange(date: string): void;
}

export function DateField({ value, onChange, ...props }: DateFieldProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const dateText = formatDay(value, useNow());
  return (
    <>
      <PickerField
        {...props}
        valueText={dateText}
        icon={calendarIcon}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePickerDialog
          title={props.label}
          value={value}
          onSelect={date => {
            setIsOpen(false);
            onChange(date);
          }}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

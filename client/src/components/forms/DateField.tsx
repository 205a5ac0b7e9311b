import { type ReactNode, useState } from "react";
import { DateButton, type DateButtonProps } from "../calendar/DateButton";
import { DatePickerDialog } from "../calendar/DatePickerDialog";

/** Every date is `YYYY-MM-DD`. */
export interface DateFieldProps extends Omit<DateButtonProps, "date" | "onPress"> {
  value: string | null;
  /** Without a `value`, the calendar opens on this date's month. */
  initialDate?: string;
  minDate?: string;
  onChange(date: string): void;
}

export function DateField({
  value,
  initialDate,
  minDate,
  onChange,
  ...props
}: DateFieldProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <DateButton {...props} date={value} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <DatePickerDialog
          title={props.label}
          value={value}
          initialDate={initialDate}
          minDate={minDate}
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

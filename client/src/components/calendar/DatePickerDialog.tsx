import type { DateRange } from "@trailmuster/contract/datePolls";
import type { ReactNode } from "react";
import { Dialog } from "../dialogs/Dialog";
import { MonthCalendar } from "./MonthCalendar";

/** Every date is `YYYY-MM-DD`. */
interface DatePickerDialogProps {
  title: string;
  value: string | null | undefined;
  /** Without a `value`, the calendar opens on this date's month, or else on the current one. */
  initialDate?: string;
  /** Highlighted in place of `value`. */
  range?: DateRange;
  minDate?: string;
  /** Called as soon as a day is pressed. The caller closes the dialog. */
  onSelect(date: string): void;
  onDismiss(): void;
}

export function DatePickerDialog({
  title,
  value,
  initialDate,
  range,
  minDate,
  onSelect,
  onDismiss,
}: DatePickerDialogProps): ReactNode {
  return (
    <Dialog title={title} dismissLabel="Cancel" onDismiss={onDismiss}>
      <MonthCalendar
        initialDate={value || initialDate}
        range={range ?? (value ? { startDate: value, endDate: value } : undefined)}
        minDate={minDate}
        onSelect={onSelect}
      />
    </Dialog>
  );
}

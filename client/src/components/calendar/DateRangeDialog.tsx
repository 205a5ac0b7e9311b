import type { DateRange } from "@trailmuster/contract/datePolls";
import { formatDay } from "@trailmuster/contract/dates";
import { type PropsWithChildren, type ReactNode, useState } from "react";
import { useNow } from "@/hooks/useNow";
import { Button } from "../controls/Button";
import { SegmentedControl } from "../controls/SegmentedControl";
import { Dialog } from "../dialogs/Dialog";
import { MonthCalendar } from "./MonthCalendar";

interface DateRangeDialogProps extends PropsWithChildren {
  title: string;
  confirmLabel: string;
  initialRange?: Partial<DateRange>;
  /** Without a start date, the calendar opens on this date's month. */
  initialDate?: string;
  minDate?: string;
  /** The caller closes the dialog. */
  onConfirm(range: DateRange): void;
  onDismiss(): void;
}

/** Takes the first day and then the last on one calendar. `children` appear above it. */
export function DateRangeDialog({
  title,
  confirmLabel,
  initialRange = {},
  initialDate,
  minDate,
  onConfirm,
  onDismiss,
  children,
}: DateRangeDialogProps): ReactNode {
  const nowMs = useNow();
  const [{ startDate, endDate }, setRange] = useState(initialRange);
  const [editedName, setEditedName] = useState<keyof DateRange>(
    startDate ? "endDate" : "startDate",
  );
  const range = startDate && endDate ? { startDate, endDate } : undefined;

  function selectDate(date: string): void {
    if (editedName === "endDate" && startDate && date >= startDate) {
      setRange({ startDate, endDate: date });
    } else {
      setRange({ startDate: date, endDate: endDate && endDate >= date ? endDate : undefined });
      setEditedName("endDate");
    }
  }

  return (
    <Dialog
      title={title}
      dismissLabel="Cancel"
      onDismiss={onDismiss}
      actions={
        <Button label={confirmLabel} disabled={!range} onPress={() => range && onConfirm(range)} />
      }
    >
      {children}
      <SegmentedControl
        label="Day to choose"
        options={[
          {
            value: "startDate",
            label: startDate ? `From ${formatDay(startDate, nowMs)}` : "First day",
          },
          { value: "endDate", label: endDate ? `To ${formatDay(endDate, nowMs)}` : "Last day" },
        ]}
        value={editedName}
        onChange={setEditedName}
      />
      <MonthCalendar
        initialDate={startDate ?? initialDate}
        range={startDate ? { startDate, endDate: endDate ?? startDate } : undefined}
        minDate={minDate}
        onSelect={selectDate}
      />
    </Dialog>
  );
}

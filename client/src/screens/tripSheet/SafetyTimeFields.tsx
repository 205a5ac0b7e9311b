import zoneIcon from "@iconify-icons/mdi/earth";
import { addCalendarDays, countDaysBetween } from "@trailmuster/contract/calendarDays";
import type { ClockTime } from "@trailmuster/contract/zonedTime";
import { type ReactNode, useState } from "react";
import { type Control, useController } from "react-hook-form";
import { ChoiceDialog } from "@/components/dialogs/ChoiceDialog";
import { DateField } from "@/components/forms/DateField";
import { FieldError } from "@/components/forms/FieldError";
import { FieldPair } from "@/components/forms/FormScreen";
import { PickerField } from "@/components/forms/PickerField";
import { formatTimeZone, listTimeZones } from "@/core/timeZones";
import { HourField } from "./HourField";
import type { SafetyFormValues } from "./safetyForm";

const ZONE_LABEL = "Time zone where you come out";

interface ClockTimeFieldsProps {
  dateLabel: string;
  timeLabel: string;
  value: ClockTime;
  onChange(value: ClockTime): void;
}

function ClockTimeFields({
  dateLabel,
  timeLabel,
  value,
  onChange,
}: ClockTimeFieldsProps): ReactNode {
  return (
    <FieldPair>
      <DateField
        label={dateLabel}
        value={value.date}
        onChange={date => onChange({ ...value, date })}
      />
      <HourField
        label={timeLabel}
        value={value.time}
        onChange={time => onChange({ ...value, time })}
      />
    </FieldPair>
  );
}

export function SafetyTimeFields({ control }: { control: Control<SafetyFormValues> }): ReactNode {
  const { field: dueOut } = useController({ control, name: "dueOut" });
  const { field: callForHelp, fieldState } = useController({ control, name: "callForHelp" });
  const { field: timeZone } = useController({ control, name: "timeZone" });
  const [isZoneOpen, setIsZoneOpen] = useState(false);

  /** The day to call for help keeps its distance from the day due out. */
  function changeDueOut(value: ClockTime): void {
    const dayCount = countDaysBetween(dueOut.value.date, value.date);
    const date = addCalendarDays(callForHelp.value.date, dayCount);
    dueOut.onChange(value);
    callForHelp.onChange({ ...callForHelp.value, date });
  }

  return (
    <>
      <ClockTimeFields
        dateLabel="Due out on"
        timeLabel="Due out at"
        value={dueOut.value}
        onChange={changeDueOut}
      />
      <ClockTimeFields
        dateLabel="Call for help on"
        timeLabel="Call for help at"
        value={callForHelp.value}
        onChange={callForHelp.onChange}
      />
      <FieldError message={fieldState.error?.message} />
      <PickerField
        label={ZONE_LABEL}
        valueText={formatTimeZone(timeZone.value)}
        icon={zoneIcon}
        onPress={() => setIsZoneOpen(true)}
      />
      {isZoneOpen && (
        <ChoiceDialog
          title={ZONE_LABEL}
          options={listTimeZones(timeZone.value).map(value => ({
            value,
            label: formatTimeZone(value),
          }))}
          value={timeZone.value}
          onSelect={timeZone.onChange}
          onDismiss={() => setIsZoneOpen(false)}
        />
      )}
    </>
  );
}

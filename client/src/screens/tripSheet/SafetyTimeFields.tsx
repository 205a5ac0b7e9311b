import zoneIcon from "@iconify-icons/mdi/earth";
import { addCalendarDays, countDaysBetween } from "@trailmuster/contract/calendarDays";
import { type ReactNode, useState } from "react";
import { type Control, useController } from "react-hook-form";
import { ChoiceDialog } from "@/components/dialogs/ChoiceDialog";
import { DateField } from "@/components/forms/DateField";
import { FieldPair } from "@/components/forms/FormScreen";
import { PickerField } from "@/components/forms/PickerField";
import { TimeField } from "@/components/forms/TimeField";
import { formatTimeZone, listTimeZones } from "@/core/timeZones";
import type { SafetyFormValues } from "./safetyForm";

const ZONE_LABEL = "Time zone where you come out";

export function SafetyTimeFields({ control }: { control: Control<SafetyFormValues> }): ReactNode {
  const { field: dueOutDate } = useController({ control, name: "dueOut.date" });
  const { field: callDate } = useController({
    control,
    name: "callForHelp.date",
    rules: { deps: "callForHelp.time" },
  });
  const { field: timeZone } = useController({ control, name: "timeZone" });
  const [isZoneOpen, setIsZoneOpen] = useState(false);

  /** The day to call for help keeps its distance from the day due out. */
  function changeDueOutDate(date: string): void {
    const dayCount = countDaysBetween(dueOutDate.value, date);
    dueOutDate.onChange(date);
    callDate.onChange(addCalendarDays(callDate.value, dayCount));
  }

  return (
    <>
      <FieldPair>
        <DateField label="Due out on" value={dueOutDate.value} onChange={changeDueOutDate} />
        <TimeField control={control} name="dueOut.time" label="Due out at" />
      </FieldPair>
      <FieldPair>
        <DateField label="Call for help on" value={callDate.value} onChange={callDate.onChange} />
        <TimeField control={control} name="callForHelp.time" label="Call for help at" />
      </FieldPair>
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

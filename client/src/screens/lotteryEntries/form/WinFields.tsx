import { formatDay, getLocalDate } from "@trailmuster/contract/dates";
import type { ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { OptionalDateField } from "@/components/calendar/OptionalDateField";
import { SegmentedControl } from "@/components/controls/SegmentedControl";
import { FormTextField } from "@/components/forms/FormTextField";
import { spacing } from "@/core/theme";
import { useNow } from "@/hooks/useNow";
import type { EntryFormControl } from "./entryFormSchema";

interface WinFieldsProps {
  control: EntryFormControl;
  /** The calendar for the won date opens on this date's month. */
  initialDate: string;
}

export function WinFields({ control, initialDate }: WinFieldsProps): ReactNode {
  const nowMs = useNow();
  const [status, requestedDates = []] = useWatch({ control, name: ["status", "requestedDates"] });
  const wonDate = useController({ control, name: "wonDate" }).field;
  const acceptBy = useController({ control, name: "acceptBy" }).field;
  return (
    <>
      <View style={styles.wonDate}>
        <OptionalDateField
          label="Start date on the permit"
          value={wonDate.value ?? null}
          initialDate={initialDate}
          onChange={wonDate.onChange}
        />
        {requestedDates.length > 0 && (
          <SegmentedControl
            label="Dates you asked for"
            options={requestedDates.map(date => ({ value: date, label: formatDay(date, nowMs) }))}
            value={wonDate.value ?? undefined}
            onChange={wonDate.onChange}
          />
        )}
      </View>
      <FormTextField
        control={control}
        name="groupSize"
        label="Group size"
        hint="How many people the permit allows."
        inputMode="numeric"
      />
      {status === "won" && (
        <OptionalDateField
          label="Accept by"
          hint="A win lapses unless you accept it on Recreation.gov. Add the date, and we'll remind you the day before."
          value={acceptBy.value ?? null}
          minDate={getLocalDate(nowMs)}
          onChange={acceptBy.onChange}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ wonDate: { gap: spacing.sm } });

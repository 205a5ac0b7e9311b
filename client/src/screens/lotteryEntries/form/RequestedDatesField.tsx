import upIcon from "@iconify-icons/mdi/arrow-up";
import calendarIcon from "@iconify-icons/mdi/calendar-plus";
import closeIcon from "@iconify-icons/mdi/close";
import { formatWeekday } from "@trailmuster/contract/dates";
import { COUNT_LIMITS } from "@trailmuster/contract/limits";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { MonthCalendar } from "@/components/calendar/MonthCalendar";
import { Button } from "@/components/controls/Button";
import { IconButton } from "@/components/controls/IconButton";
import { Dialog } from "@/components/dialogs/Dialog";
import { Text } from "@/components/text/Text";
import { type Applicant, listDateRequesters } from "@/core/applicants";
import { formatNameList } from "@/core/nameList";
import { radii, spacing } from "@/core/theme";
import { useNow } from "@/hooks/useNow";
import { createStyles } from "@/hooks/useTheme";

const LABEL = "Dates you asked for";

interface RequestedDatesFieldProps {
  /** Best first. */
  dates: readonly string[];
  /** Without any dates, the calendar opens on this date's month. */
  initialDate: string;
  otherApplicants: readonly Applicant[];
  onChange(dates: string[]): void;
}

export function RequestedDatesField({
  dates,
  initialDate,
  otherApplicants,
  onChange,
}: RequestedDatesFieldProps): ReactNode {
  const styles = useStyles();
  const nowMs = useNow();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const closePicker = (): void => setIsPickerOpen(false);
  const isFull = dates.length >= COUNT_LIMITS.requestedDates;
  const omitDate = (date: string): string[] => dates.filter(other => other !== date);

  function toggleDate(date: string): void {
    if (dates.includes(date)) onChange(omitDate(date));
    else if (!isFull) onChange([...dates, date]);
  }

  function moveDateUp(date: string, index: number): void {
    const reordered = omitDate(date);
    reordered.splice(index - 1, 0, date);
    onChange(reordered);
  }

  function renderDate(date: string, index: number): ReactNode {
    const dateText = formatWeekday(date, nowMs);
    const names = listDateRequesters(otherApplicants, date).map(({ name }) => name);
    return (
      <View key={date} style={styles.row}>
        <View style={styles.rank}>
          <Text variant="caption" weight="semibold">
            {index + 1}
          </Text>
        </View>
        <View style={styles.texts}>
          <Text>{dateText}</Text>
          {names.length > 0 && (
            <Text variant="caption" color="warning">
              {formatNameList(names)} asked for it too
            </Text>
          )}
        </View>
        {index > 0 && (
          <IconButton
            icon={upIcon}
            label={`Move ${dateText} up`}
            onPress={() => moveDateUp(date, index)}
          />
        )}
        <IconButton
          icon={closeIcon}
          label={`Remove ${dateText}`}
          onPress={() => onChange(omitDate(date))}
        />
      </View>
    );
  }

  return (
    <View style={styles.field}>
      <Text variant="small" weight="medium" color="quiet">
        {LABEL}, best first
      </Text>
      {dates.map(renderDate)}
      <Button
        variant="outlined"
        icon={calendarIcon}
        label="Choose dates"
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <Dialog
          title={LABEL}
          onDismiss={closePicker}
          actions={<Button label="Done" onPress={closePicker} />}
        >
          <Text variant="small" color={isFull ? "warning" : "quiet"} aria-live="polite">
            {isFull
              ? `That's the limit of ${COUNT_LIMITS.requestedDates} dates.`
              : "Tap each start date, best first."}
          </Text>
          <MonthCalendar
            initialDate={dates.at(-1) ?? initialDate}
            rankedDates={dates}
            onSelect={toggleDate}
          />
        </Dialog>
      )}
    </View>
  );
}

const useStyles = createStyles(({ tints }) => ({
  field: { gap: spacing.xs },
  row: { flexDirection: "row", alignItems: "center", marginRight: -spacing.sm },
  rank: {
    minWidth: 24,
    alignItems: "center",
    padding: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: tints.blue.background,
  },
  texts: { flex: 1, paddingLeft: spacing.md },
}));

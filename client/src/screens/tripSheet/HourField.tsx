import clockIcon from "@iconify-icons/mdi/clock-outline";
import { formatShortTime } from "@trailmuster/contract/zonedTime";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Button } from "@/components/controls/Button";
import { Touchable } from "@/components/controls/Touchable";
import { Dialog } from "@/components/dialogs/Dialog";
import { PickerField, type PickerFieldProps } from "@/components/forms/PickerField";
import { Text } from "@/components/text/Text";
import { radii, sizes } from "@/core/theme";
import { createStyles } from "@/hooks/useTheme";

const HOURS = Array.from({ length: 24 }, (_, hour) => `${String(hour).padStart(2, "0")}:00`);

interface HourFieldProps extends Pick<PickerFieldProps, "label"> {
  /** `HH:mm`. */
  value: string;
  onChange(time: string): void;
}

/** Chooses a whole hour in one tap. */
export function HourField({ value, onChange, ...props }: HourFieldProps): ReactNode {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = (): void => setIsOpen(false);

  function renderHour(time: string): ReactNode {
    const isSelected = time === value;
    return (
      <Touchable
        key={time}
        role="radio"
        aria-checked={isSelected}
        onPress={() => {
          closeDialog();
          onChange(time);
        }}
        style={[styles.hour, isSelected && styles.selected]}
      >
        <Text color={isSelected ? "onAccent" : "text"}>{formatShortTime(time)}</Text>
      </Touchable>
    );
  }

  return (
    <>
      <PickerField
        {...props}
        valueText={formatShortTime(value)}
        icon={clockIcon}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog
          title={props.label}
          onDismiss={closeDialog}
          actions={<Button variant="text" label="Cancel" onPress={closeDialog} />}
        >
          <View role="radiogroup" aria-label={props.label} style={styles.grid}>
            {HOURS.map(renderHour)}
          </View>
        </Dialog>
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  grid: { flexDirection: "row", flexWrap: "wrap" },
  hour: {
    minWidth: "25%",
    minHeight: sizes.control,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.control,
  },
  selected: { backgroundColor: colors.accent },
}));

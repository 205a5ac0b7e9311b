import minusIcon from "@iconify-icons/mdi/minus";
import plusIcon from "@iconify-icons/mdi/plus";
import type { ReactNode } from "react";
import { View } from "react-native";
import type { IconData } from "@/core/iconData";
import { radii, sizes } from "@/core/theme";
import { createStyles, useTheme } from "@/hooks/useTheme";
import { Icon } from "../images/Icon";
import { Text } from "../text/Text";
import { Touchable } from "./Touchable";

interface StepperProps {
  /** What is counted, such as "seats". The buttons are named "Fewer seats" and "More seats". */
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  formatValue?(value: number): string;
  onChange(value: number): void;
}

export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  formatValue = String,
  onChange,
}: StepperProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();

  function renderButton(name: string, icon: IconData, nextValue: number): ReactNode {
    return (
      <Touchable
        repeatable
        aria-label={`${name} ${label}`}
        disabled={nextValue < min || nextValue > max}
        onPress={() => onChange(nextValue)}
        style={styles.button}
      >
        <Icon icon={icon} size={18} color={colors.accent} />
      </Touchable>
    );
  }

  return (
    <View style={styles.stepper}>
      {renderButton("Fewer", minusIcon, value - step)}
      <Text weight="medium" aria-live="polite" style={styles.value}>
        {formatValue(value)}
      </Text>
      {renderButton("More", plusIcon, value + step)}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  stepper: {
    flexDirection: "row",
    alignItems: "center",
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
  value: { minWidth: 22, textAlign: "center" },
}));

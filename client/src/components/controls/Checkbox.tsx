import uncheckedIcon from "@iconify-icons/mdi/checkbox-blank-outline";
import checkedIcon from "@iconify-icons/mdi/checkbox-marked";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { sizes } from "@/core/theme";
import { useTheme } from "@/hooks/useTheme";
import { Icon } from "../images/Icon";
import { Touchable } from "./Touchable";

export interface ToggleProps {
  /** The accessible name. */
  label: string;
  checked: boolean;
  onChange(checked: boolean): void;
}

export function Checkbox({ label, checked, onChange }: ToggleProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={styles.target}
    >
      <Icon
        icon={checked ? checkedIcon : uncheckedIcon}
        color={checked ? colors.success : colors.quiet}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
});

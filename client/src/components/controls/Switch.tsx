import type { ReactNode } from "react";
import { Switch as NativeSwitch, StyleSheet } from "react-native";
import { spacing } from "@/core/theme";
import { useTheme } from "@/hooks/useTheme";
import type { ToggleProps } from "./Checkbox";

export function Switch({ label, checked, onChange }: ToggleProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeSwitch
      aria-label={label}
      value={checked}
      onValueChange={onChange}
      hitSlop={spacing.sm}
      thumbColor={colors.onDark}
      trackColor={{ true: colors.accent, false: colors.outline }}
      style={styles.switch}
    />
  );
}

const styles = StyleSheet.create({ switch: { margin: spacing.sm } });

import type { ReactNode } from "react";
import { Switch as NativeSwitch, StyleSheet, View } from "react-native";
import { spacing } from "@/core/theme";
import { useTheme } from "@/hooks/useTheme";
import type { ToggleProps } from "./Checkbox";
import { Touchable } from "./Touchable";

// The native switch only draws: its own touch handling would bypass the double-tap guard.
export function Switch({ label, checked, onChange }: ToggleProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
    >
      <View aria-hidden style={styles.switch}>
        <NativeSwitch
          value={checked}
          thumbColor={colors.onDark}
          trackColor={{ true: colors.accent, false: colors.outline }}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({ switch: { padding: spacing.sm, pointerEvents: "none" } });

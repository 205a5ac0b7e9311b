import type { ReactNode } from "react";
import { View } from "react-native";
import { radii, spacing } from "@/core/theme";
import { createStyles } from "@/hooks/useTheme";
import type { ToggleProps } from "./Checkbox";
import { Touchable } from "./Touchable";

// react-native-web's Switch is 20 pixels high, below the minimum touch target.
export function Switch({ label, checked, onChange }: ToggleProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={styles.target}
    >
      <View style={[styles.track, checked && styles.checkedTrack]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { padding: spacing.sm },
  track: { width: 46, padding: 3, borderRadius: radii.round, backgroundColor: colors.outline },
  checkedTrack: { alignItems: "flex-end", backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: radii.round, backgroundColor: colors.card },
}));

import type { ReactNode } from "react";
import { View } from "react-native";
import { radii } from "@/core/theme";
import { createStyles } from "@/hooks/useTheme";

export function ProgressBar({
  label,
  value,
  total,
}: {
  label: string;
  value: number;
  total: number;
}): ReactNode {
  const styles = useStyles();
  const percent = total === 0 ? 0 : Math.round((100 * value) / total);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { overflow: "hidden", borderRadius: radii.round, backgroundColor: colors.line },
  fill: { height: 6, borderRadius: radii.round, backgroundColor: colors.success },
}));

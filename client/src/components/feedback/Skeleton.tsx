import type { ReactNode } from "react";
import { View } from "react-native";
import { radii, sizes, spacing } from "@/core/theme";
import { createStyles } from "@/hooks/useTheme";
import { Card } from "../layout/Card";

const TITLE_WIDTHS = ["70%", "55%", "80%", "60%"] as const;

export function SkeletonList(): ReactNode {
  const styles = useStyles();
  return (
    <Card padded accessible role="progressbar" aria-label="Loading">
      {TITLE_WIDTHS.map(width => (
        <View key={width} style={styles.row}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={[styles.line, { width }]} />
            <View style={styles.line} />
          </View>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md, paddingVertical: spacing.xs },
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.control,
    backgroundColor: colors.track,
  },
  lines: { flex: 1, gap: spacing.sm },
  line: { width: "40%", height: 12, borderRadius: radii.round, backgroundColor: colors.track },
}));

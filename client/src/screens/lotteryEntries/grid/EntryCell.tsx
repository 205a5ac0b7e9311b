import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { Touchable } from "@/components/controls/Touchable";
import { Text } from "@/components/text/Text";
import { radii, spacing } from "@/core/theme";
import { createStyles, useTheme } from "@/hooks/useTheme";
import type { GridCell } from "./gridCells";

interface CellProps {
  permitId: string;
  /** The row's and the column's headings, for screen readers. */
  headings: string;
  onPress(permitId: string): void;
}

export const EntryCell = memo(function EntryCell({
  permitId,
  headings,
  label,
  description,
  tint,
  hasSharedDate,
  onPress,
}: CellProps & GridCell): ReactNode {
  const styles = useStyles();
  const { colors, tints } = useTheme();
  // A win is the one solid cell, so that it is found at a glance.
  const { background, foreground } =
    tint === "green" ? { background: colors.success, foreground: colors.onAccent } : tints[tint];
  return (
    <Touchable
      aria-label={`${headings}: ${description}`}
      onPress={() => onPress(permitId)}
      style={[styles.cell, { backgroundColor: background }]}
    >
      <Text
        variant="caption"
        weight="semibold"
        numberOfLines={2}
        style={[styles.label, { color: foreground }]}
      >
        {label}
      </Text>
      {hasSharedDate && <SharedDateDot isInCorner />}
    </Touchable>
  );
});

export function ApplyCell({ permitId, headings, onPress }: CellProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${headings}: I applied`}
      onPress={() => onPress(permitId)}
      style={[styles.cell, styles.outlined]}
    >
      <Text variant="caption" weight="semibold" color="accent" style={styles.label}>
        I applied
      </Text>
    </Touchable>
  );
}

export function SharedDateDot({ isInCorner }: { isInCorner?: boolean }): ReactNode {
  const styles = useStyles();
  return <View style={[styles.dot, isInCorner && styles.corner]} />;
}

const useStyles = createStyles(({ colors }) => ({
  cell: {
    flex: 1,
    justifyContent: "center",
    marginVertical: 6,
    marginHorizontal: 3,
    paddingHorizontal: 2,
    borderRadius: radii.control,
  },
  outlined: { borderWidth: 1, borderColor: colors.accent },
  label: { textAlign: "center" },
  dot: { width: 7, height: 7, borderRadius: radii.round, backgroundColor: colors.warning },
  corner: { position: "absolute", top: spacing.xs, right: spacing.xs },
}));

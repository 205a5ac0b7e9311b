import { Children, type ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { radii, spacing } from "@/core/theme";
import { createStyles } from "@/hooks/useTheme";

export function Card({ padded, style, ...props }: ViewProps & { padded?: boolean }): ReactNode {
  const styles = useStyles();
  return <View {...props} style={[styles.card, padded && styles.padded, style]} />;
}

/** A card with a divider between its children. */
export function CardList({ children }: Pick<ViewProps, "children">): ReactNode {
  const styles = useStyles();
  return (
    <Card role="list">
      {Children.map(Children.toArray(children), (child, index) => (
        <View role="listitem" style={index > 0 && styles.divider}>
          {child}
        </View>
      ))}
    </Card>
  );
}

/** One row of a `CardList`, for virtualized lists, which cannot wrap their rows in a card. */
export function CardSegment({
  isFirst,
  isLast,
  style,
  ...props
}: ViewProps & { isFirst: boolean; isLast: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <Card {...props} style={[!isFirst && styles.openTop, !isLast && styles.openBottom, style]} />
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  padded: { gap: spacing.md, padding: spacing.lg },
  divider: { borderTopWidth: 1, borderColor: colors.line },
  // The borders of adjacent rows overlap, because FlashList can misplace a row by one point.
  openTop: { marginTop: -1, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
}));

import { useNavigation } from "@react-navigation/native";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { Touchable } from "@/components/controls/Touchable";
import { PendingMark } from "@/components/feedback/PendingMark";
import { Text } from "@/components/text/Text";
import { joinDetails } from "@/core/joinDetails";
import { sizes, spacing } from "@/core/theme";
import { createStyles } from "@/hooks/useTheme";
import type { CostRowProps } from "./CostRow";
import { buildRowText } from "./costRowText";

const COLUMNS = [
  { heading: "Date", styleName: "narrow" },
  { heading: "What for", styleName: "title" },
  { heading: "Paid by", styleName: "payer" },
  { heading: "Details", styleName: "detail" },
  { heading: "Amount", styleName: "amount" },
  { heading: "Your part", styleName: "amount" },
] as const;

export function CostTableHeadings(): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.cells, styles.headings]}>
      {COLUMNS.map(({ heading, styleName }) => (
        <Text
          key={heading}
          variant="caption"
          weight="semibold"
          color="quiet"
          style={styles[styleName]}
        >
          {heading}
        </Text>
      ))}
    </View>
  );
}

export const CostTableRow = memo(function CostTableRow({
  scope,
  cost,
  isPending,
  nowMs,
}: CostRowProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const text = buildRowText(scope, cost, nowMs);
  return (
    <Touchable
      onPress={() => navigation.navigate("Cost", { tripId: cost.tripId, costId: cost.id })}
      style={[styles.cells, styles.row]}
    >
      <Text variant="small" color="quiet" style={styles.narrow}>
        {text.date}
      </Text>
      <View style={styles.title}>
        <Text variant="small" weight="medium">
          {text.title}
        </Text>
        {isPending && <PendingMark />}
      </View>
      <Text variant="small" numberOfLines={1} style={styles.payer}>
        {text.payerName}
      </Text>
      <Text variant="small" color="quiet" numberOfLines={2} style={styles.detail}>
        {joinDetails([text.detail, text.editMark])}
      </Text>
      <Text variant="small" weight="semibold" style={styles.amount}>
        {text.amount}
      </Text>
      <Text variant="small" color="quiet" style={styles.amount}>
        {text.ownPart}
      </Text>
    </Touchable>
  );
});

const useStyles = createStyles(({ colors }) => ({
  cells: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  headings: { borderBottomWidth: 1, borderColor: colors.line },
  row: { minHeight: sizes.control, outlineOffset: -2 },
  narrow: { flex: 4 },
  title: { flex: 10 },
  payer: { flex: 6 },
  detail: { flex: 5 },
  amount: { flex: 5, textAlign: "right" },
}));

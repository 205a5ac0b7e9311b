import paymentIcon from "@iconify-icons/mdi/swap-horizontal";
import { useNavigation } from "@react-navigation/native";
import { type Cost, isExpense } from "@trailmuster/contract/costs";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { Touchable } from "@/components/controls/Touchable";
import { PendingMark } from "@/components/feedback/PendingMark";
import { Icon } from "@/components/images/Icon";
import { Text } from "@/components/text/Text";
import { joinDetails } from "@/core/joinDetails";
import { radii, spacing } from "@/core/theme";
import { useIsNarrow } from "@/hooks/useIsNarrow";
import { useIsTextLarge } from "@/hooks/useIsTextLarge";
import { createStyles, useTheme } from "@/hooks/useTheme";
import { buildRowText } from "./costRowText";
import type { CostScope } from "./costScope";
import { MemberAvatar } from "./MemberAvatar";

export interface CostRowProps {
  scope: CostScope;
  cost: Cost;
  isPending: boolean;
  nowMs: number;
}

function CostIcon({ scope, cost }: Pick<CostRowProps, "scope" | "cost">): ReactNode {
  const styles = useStyles();
  const { tints } = useTheme();
  if (isExpense(cost)) return <MemberAvatar scope={scope} memberId={cost.paidBy} />;
  return (
    <View style={styles.paymentTile}>
      <Icon icon={paymentIcon} size={20} color={tints.green.foreground} />
    </View>
  );
}

export const CostRow = memo(function CostRow({
  scope,
  cost,
  isPending,
  nowMs,
}: CostRowProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const isStacked = useIsTextLarge();
  const isNarrow = useIsNarrow();
  const text = buildRowText(scope, cost, nowMs);
  const amounts = (
    <View style={!isStacked && styles.amounts}>
      <Text weight="semibold">{text.amount}</Text>
      {text.ownPart !== "" && (
        <Text variant="caption" color="quiet">
          {`you ${text.ownPart}`}
        </Text>
      )}
    </View>
  );
  return (
    <Touchable
      onPress={() => navigation.navigate("Cost", { tripId: cost.tripId, costId: cost.id })}
      style={styles.row}
    >
      {!isStacked && !isNarrow && <CostIcon scope={scope} cost={cost} />}
      <View style={styles.texts}>
        <Text weight="medium">{text.title}</Text>
        <Text variant="caption" color="quiet">
          {joinDetails([text.payerPhrase, text.date, text.detail, text.editMark])}
        </Text>
        {isPending && <PendingMark />}
        {isStacked && amounts}
      </View>
      {!isStacked && amounts}
    </Touchable>
  );
});

const useStyles = createStyles(({ tints }) => ({
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    outlineOffset: -2,
  },
  texts: { flex: 1, gap: 2 },
  amounts: { alignItems: "flex-end", gap: 2 },
  paymentTile: { padding: 6, borderRadius: radii.control, backgroundColor: tints.green.background },
}));

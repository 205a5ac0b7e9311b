import { useNavigation } from "@react-navigation/native";
import { canRecordPayment } from "@trailmuster/contract/costRules";
import { describeTransfer } from "@trailmuster/contract/costText";
import type { Transfer } from "@trailmuster/contract/ledger";
import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/components/controls/Button";
import { CardList } from "@/components/layout/Card";
import { ListRow } from "@/components/lists/ListRow";
import { Text } from "@/components/text/Text";
import { spacing } from "@/core/theme";
import { useCopyText } from "@/hooks/useCopyText";
import { useIsNarrow } from "@/hooks/useIsNarrow";
import { useIsTextLarge } from "@/hooks/useIsTextLarge";
import type { CostScope } from "./costScope";
import { MemberAvatar } from "./MemberAvatar";

const TransferRow = memo(function TransferRow({
  scope,
  ...transfer
}: Transfer & { scope: CostScope }): ReactNode {
  const { trip, actor, members, getName } = scope;
  const { fromId, toId } = transfer;
  const navigation = useNavigation();
  const copyText = useCopyText();
  const isStacked = useIsTextLarge();
  const isNarrow = useIsNarrow();
  const title = describeTransfer(transfer, trip.currency, getName);
  const payTo = toId === actor.memberId ? "" : members.find(({ id }) => id === toId)?.payTo;
  const button = canRecordPayment(scope, transfer) && (
    <Button
      variant="outlined"
      compact
      label="Mark paid"
      aria-label={`Mark paid: ${title}`}
      onPress={() => navigation.navigate("PaymentEditor", { tripId: trip.id, fromId, toId })}
      style={isStacked ? styles.stackedButton : styles.button}
    />
  );
  return (
    <>
      <ListRow
        title={title}
        leading={
          !isNarrow && (
            <MemberAvatar scope={scope} memberId={fromId === actor.memberId ? toId : fromId} />
          )
        }
        trailing={null}
        control={!isStacked && button}
        onPress={payTo ? () => copyText(payTo) : undefined}
      >
        {payTo ? (
          <Text variant="caption" color="quiet">
            {`${payTo} · `}
            <Text variant="caption" weight="semibold" color="accent">
              Copy
            </Text>
          </Text>
        ) : null}
      </ListRow>
      {isStacked && button}
    </>
  );
});

export function TransferList({
  scope,
  transfers,
}: {
  scope: CostScope;
  transfers: readonly Transfer[];
}): ReactNode {
  return (
    <CardList>
      {transfers.map(transfer => (
        <TransferRow key={`${transfer.fromId}/${transfer.toId}`} scope={scope} {...transfer} />
      ))}
    </CardList>
  );
}

const styles = StyleSheet.create({
  button: { marginRight: spacing.xs },
  stackedButton: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
});

import { useNavigation } from "@react-navigation/native";
import { canRecordPayment } from "@trailmuster/contract/costRules";
import { describeTransfer } from "@trailmuster/contract/costText";
import type { Transfer } from "@trailmuster/contract/ledger";
import { memo, type ReactNode } from "react";
import { Button } from "@/components/controls/Button";
import { CardList } from "@/components/layout/Card";
import { ListRow } from "@/components/lists/ListRow";
import { Text } from "@/components/text/Text";
import { useCopyText } from "@/hooks/useCopyText";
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
  const title = describeTransfer(transfer, trip.currency, getName);
  const payTo = toId === actor.memberId ? "" : members.find(({ id }) => id === toId)?.payTo;
  const button = canRecordPayment(scope, transfer) && (
    <Button
      variant="outlined"
      compact
      label="Mark paid"
      aria-label={`Mark paid: ${title}`}
      onPress={() => navigation.navigate("PaymentEditor", { tripId: trip.id, fromId, toId })}
    />
  );
  return (
    <ListRow
      title={title}
      leading={<MemberAvatar scope={scope} memberId={fromId === actor.memberId ? toId : fromId} />}
      trailing={null}
      control={button}
      isControlWide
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

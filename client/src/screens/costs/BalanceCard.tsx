import { describeBalanceDirection, toSubject } from "@trailmuster/contract/costText";
import type { Balance } from "@trailmuster/contract/ledger";
import { formatMoney } from "@trailmuster/contract/money";
import type { ReactNode } from "react";
import { formatNameList } from "@/core/nameList";
import { AmountCard } from "./AmountCard";
import type { CostScope } from "./costScope";

interface BalanceCardProps {
  scope: CostScope;
  balance: Balance;
  onPress?(): void;
}

export function BalanceCard({ scope, balance, onPress }: BalanceCardProps): ReactNode {
  const { memberId, guestIds, amount, share, paid, sent, received } = balance;
  const formatAmount = (value: number): string => formatMoney(value, scope.trip.currency);
  const name = scope.getName(memberId);
  const guestNames = formatNameList(guestIds.map(scope.getName));
  const subject = guestNames ? `With ${guestNames}, ${name}` : toSubject(name);
  const [shareLabel, pronoun] =
    memberId === scope.actor.memberId ? ["Your share", "you"] : ["Their share", "they"];
  const receivedText = received === 0 ? "" : ` · received ${formatAmount(received)}`;
  return (
    <AmountCard
      overline={`${subject} ${describeBalanceDirection(name, amount)}`}
      amountText={amount === 0 ? "Settled up" : formatAmount(Math.abs(amount))}
      caption={`${shareLabel} ${formatAmount(share)} · ${pronoun} paid ${formatAmount(paid + sent)}${receivedText}`}
      onPress={onPress}
    />
  );
}

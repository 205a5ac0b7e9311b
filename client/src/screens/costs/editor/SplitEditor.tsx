import type { Split } from "@trailmuster/contract/costs";
import { formatPeopleCount } from "@trailmuster/contract/costText";
import { computePartsById } from "@trailmuster/contract/expenseParts";
import { formatMoney } from "@trailmuster/contract/money";
import type { ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";
import { SegmentedControl } from "@/components/controls/SegmentedControl";
import { CardList } from "@/components/layout/Card";
import { Section } from "@/components/layout/Section";
import { describeMembership } from "../costRowText";
import type { CostScope } from "../costScope";
import { parseAmountOrZero } from "./amountText";
import { buildSplit, type ExpenseFormControl, type SplitFormValues } from "./expenseForm";
import { SplitRow } from "./SplitRow";

const MODE_OPTIONS = [
  { value: "equally", label: "Equally" },
  { value: "shares", label: "By shares" },
  { value: "amounts", label: "Amounts" },
] as const;

function summarizeSplit(split: Split, amount: number, currency: string): string {
  if (split.mode === "shares") return `Shared by ${formatPeopleCount(split)}`;
  const assignedAmount = split.parts.reduce((sum, { value }) => sum + value, 0);
  const remainder = Math.abs(amount) - Math.abs(assignedAmount);
  return `${formatMoney(Math.abs(remainder), currency)} ${remainder < 0 ? "too much" : "left to assign"}`;
}

interface SplitEditorProps {
  scope: CostScope;
  control: ExpenseFormControl;
  /** Decides where the odd cent falls, so the preview is what will be saved. */
  expenseId: string;
  onReplacePeople(people: SplitFormValues["people"]): void;
}

export function SplitEditor({
  scope,
  control,
  expenseId,
  onReplacePeople,
}: SplitEditorProps): ReactNode {
  const { currency } = scope.trip;
  const { value: mode, onChange: setMode } = useController({ control, name: "mode" }).field;
  const [amountText, people] = useWatch({ control, name: ["amount", "people"] });
  const amount = parseAmountOrZero(amountText, currency);
  const split = buildSplit({ mode, people }, amount, currency);
  const partsById = computePartsById({ id: expenseId, amount, split });

  const isEveryoneIncluded = people.every(person => person.isIncluded);
  const selectionAction = {
    label: isEveryoneIncluded ? "Select none" : "Select all",
    onPress: () =>
      onReplacePeople(people.map(person => ({ ...person, isIncluded: !isEveryoneIncluded }))),
  };

  return (
    <>
      <SegmentedControl label="Split" options={MODE_OPTIONS} value={mode} onChange={setMode} />
      <Section
        title={summarizeSplit(split, amount, currency)}
        action={mode === "amounts" ? undefined : selectionAction}
      >
        <CardList>
          {people.map(({ memberId }, index) => (
            <SplitRow
              key={memberId}
              control={control}
              index={index}
              mode={mode}
              currency={currency}
              name={scope.names.get(memberId) ?? ""}
              caption={describeMembership(scope, memberId)}
              partText={formatMoney(partsById.get(memberId) ?? 0, currency)}
            />
          ))}
        </CardList>
      </Section>
    </>
  );
}

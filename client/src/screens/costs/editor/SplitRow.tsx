import { MAX_SHARES, SHARE_STEP } from "@trailmuster/contract/costs";
import { memo, type ReactNode } from "react";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { Checkbox } from "@/components/controls/Checkbox";
import { Stepper } from "@/components/controls/Stepper";
import { Text } from "@/components/text/Text";
import { spacing } from "@/core/theme";
import { useIsNarrow } from "@/hooks/useIsNarrow";
import { useIsTextLarge } from "@/hooks/useIsTextLarge";
import { useIsWide } from "@/hooks/useIsWide";
import { formatShares } from "../costRowText";
import { AmountField } from "./AmountField";
import type { ExpenseFormControl, SplitFormValues } from "./expenseForm";

// Beside a stepper or an amount field, a longer word would break in the middle.
const MAX_WORD_LENGTH_FOR_ONE_LINE = 11;

interface SplitRowProps {
  control: ExpenseFormControl;
  index: number;
  mode: SplitFormValues["mode"];
  currency: string;
  name: string;
  caption: string;
  /** The person's part of the amount typed so far. */
  partText: string;
}

function useRowLayout(
  mode: SplitFormValues["mode"],
  name: string,
): { isStacked: boolean; isPartBelowName: boolean } {
  const hasLongWord = name.split(" ").some(word => word.length > MAX_WORD_LENGTH_FOR_ONE_LINE);
  const isWide = useIsWide();
  const isStacked = useIsTextLarge() || (hasLongWord && mode !== "equally" && !isWide);
  const isNarrow = useIsNarrow();
  return { isStacked, isPartBelowName: isNarrow && mode === "shares" && !isStacked };
}

export const SplitRow = memo(function SplitRow({
  control,
  index,
  mode,
  currency,
  name,
  caption,
  partText,
}: SplitRowProps): ReactNode {
  const { isStacked, isPartBelowName } = useRowLayout(mode, name);
  const { field, fieldState } = useController({
    control,
    name: `people.${index}`,
    rules: { deps: ["mode"] },
  });
  const person = field.value;
  const isByAmounts = mode === "amounts";
  const part = !isByAmounts && person.isIncluded && (
    <Text weight="medium" style={!isPartBelowName && styles.part}>
      {partText}
    </Text>
  );
  return (
    <View
      style={[styles.row, isStacked && styles.stackedRow, isByAmounts && styles.withoutCheckbox]}
    >
      {!isByAmounts && (
        <Checkbox
          label={name}
          checked={person.isIncluded}
          onChange={isIncluded => field.onChange({ ...person, isIncluded })}
        />
      )}
      <View style={isStacked ? styles.stackedNames : styles.names}>
        <Text weight="medium" color={isByAmounts || person.isIncluded ? "text" : "quiet"}>
          {name}
        </Text>
        {caption !== "" && (
          <Text variant="caption" color="quiet">
            {caption}
          </Text>
        )}
        {isPartBelowName && part}
      </View>
      {isByAmounts && (
        <AmountField
          label={`Amount for ${name}`}
          hideLabel
          ref={field.ref}
          currency={currency}
          value={person.amountText}
          onChangeText={amountText => field.onChange({ ...person, amountText })}
          error={fieldState.error?.message}
          containerStyle={isStacked ? styles.stackedAmount : styles.amount}
          style={styles.amountInput}
        />
      )}
      {!isByAmounts && (
        <View style={styles.share}>
          {mode === "shares" && person.isIncluded && (
            <Stepper
              label={`shares for ${name}`}
              value={person.shares}
              min={SHARE_STEP}
              max={MAX_SHARES}
              step={SHARE_STEP}
              formatValue={formatShares}
              onChange={shares => field.onChange({ ...person, shares })}
            />
          )}
          {!isPartBelowName && part}
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    padding: spacing.xs,
    paddingRight: spacing.md,
  },
  stackedRow: { flexWrap: "wrap", justifyContent: "flex-end" },
  withoutCheckbox: { paddingLeft: spacing.lg },
  names: { flex: 1, paddingVertical: spacing.xs },
  stackedNames: { flexGrow: 1, width: "75%", paddingVertical: spacing.xs },
  share: {
    maxWidth: "100%",
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: spacing.xs,
  },
  amount: { width: 128 },
  stackedAmount: { width: "100%" },
  amountInput: { textAlign: "right" },
  part: { minWidth: 64, textAlign: "right" },
});

import { parseAmount } from "@trailmuster/contract/amountParser";
import { formatMoney } from "@trailmuster/contract/money";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/controls/Button";
import { TextField, type TextFieldProps } from "@/components/forms/TextField";
import { spacing } from "@/core/theme";

interface AmountFieldProps extends TextFieldProps {
  currency: string;
  value: string;
  onChangeText(text: string): void;
}

/** With an `error`, it offers each amount that ambiguous text could mean. */
export function AmountField({ currency, containerStyle, ...props }: AmountFieldProps): ReactNode {
  const parsed = parseAmount(props.value, currency);
  const candidates = props.error && !parsed.isValid ? parsed.candidates : [];
  return (
    <View style={[styles.field, containerStyle]}>
      <TextField
        inputMode="decimal"
        autoComplete="off"
        placeholder={formatMoney(0, currency)}
        {...props}
      />
      {candidates
        .map(amount => formatMoney(amount, currency))
        .map(text => (
          <Button
            key={text}
            variant="outlined"
            compact
            label={text}
            onPress={() => props.onChangeText(text)}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.xs } });

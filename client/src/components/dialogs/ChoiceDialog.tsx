import checkIcon from "@iconify-icons/mdi/check";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Decoration } from "@/components/images/Decoration";
import { sizes, spacing } from "@/core/theme";
import { useTheme } from "@/hooks/useTheme";
import { Touchable } from "../controls/Touchable";
import { Icon } from "../images/Icon";
import { Text } from "../text/Text";
import { Dialog } from "./Dialog";

export interface Choice {
  value: string;
  label: string;
  leading?: ReactNode;
}

interface ChoiceDialogProps {
  title: string;
  options: readonly Choice[];
  value: string | undefined;
  /** Called as soon as an option is pressed, after `onDismiss`. */
  onSelect(value: string): void;
  onDismiss(): void;
}

export function ChoiceDialog({
  title,
  options,
  value,
  onSelect,
  onDismiss,
}: ChoiceDialogProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Dialog title={title} dismissLabel="Cancel" onDismiss={onDismiss}>
      <View role="radiogroup" aria-label={title}>
        {options.map(option => (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={option.value === value}
            onPress={() => {
              onDismiss();
              onSelect(option.value);
            }}
            style={styles.option}
          >
            <Decoration>{option.leading}</Decoration>
            <Text style={styles.label}>{option.label}</Text>
            {option.value === value && <Icon icon={checkIcon} color={colors.accent} />}
          </Touchable>
        ))}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  option: { minHeight: sizes.control, flexDirection: "row", alignItems: "center", gap: spacing.md },
  label: { flex: 1, paddingVertical: spacing.sm },
});

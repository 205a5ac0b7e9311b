import checkIcon from "@iconify-icons/mdi/check";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Decoration } from "@/components/images/Decoration";
import { joinDetails } from "@/core/joinDetails";
import { sizes, spacing } from "@/core/theme";
import { useTheme } from "@/hooks/useTheme";
import { Touchable } from "../controls/Touchable";
import { Icon } from "../images/Icon";
import { Text } from "../text/Text";
import { Dialog } from "./Dialog";

export interface Choice {
  value: string;
  label: string;
  hint?: string;
  leading?: ReactNode;
}

interface ChoiceDialogProps extends PropsWithChildren {
  title: string;
  options: readonly Choice[];
  value: string | undefined;
  /** Called as soon as an option is pressed, after `onDismiss`. */
  onSelect(value: string): void;
  onDismiss(): void;
}

/** `children` appear above the options. */
export function ChoiceDialog({
  title,
  options,
  value,
  onSelect,
  onDismiss,
  children,
}: ChoiceDialogProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Dialog title={title} dismissLabel="Cancel" onDismiss={onDismiss}>
      {children}
      <View role="radiogroup" aria-label={title}>
        {options.map(option => (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={joinDetails([option.label, option.hint])}
            aria-checked={option.value === value}
            onPress={() => {
              onDismiss();
              onSelect(option.value);
            }}
            style={styles.option}
          >
            <Decoration>{option.leading}</Decoration>
            <View style={styles.texts}>
              <Text>{option.label}</Text>
              {option.hint !== undefined && (
                <Text variant="caption" color="quiet">
                  {option.hint}
                </Text>
              )}
            </View>
            {option.value === value && <Icon icon={checkIcon} color={colors.accent} />}
          </Touchable>
        ))}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  option: { minHeight: sizes.control, flexDirection: "row", alignItems: "center", gap: spacing.md },
  texts: { flex: 1, paddingVertical: spacing.sm },
});

import checkIcon from "@iconify-icons/mdi/check";
import filterIcon from "@iconify-icons/mdi/filter-variant";
import { STATE_NAMES } from "@trailmuster/contract/states";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/controls/Button";
import { Touchable } from "@/components/controls/Touchable";
import { Dialog } from "@/components/dialogs/Dialog";
import { Icon } from "@/components/images/Icon";
import { Text } from "@/components/text/Text";
import { sizes, spacing } from "@/core/theme";
import { useTheme } from "@/hooks/useTheme";

const LABELS_BY_STATE: Record<string, string> = { "": "All states", ...STATE_NAMES };

interface StateFilterProps {
  /** A two-letter code, or "" for all states. */
  state: string;
  onChange(state: string): void;
}

export function StateFilter({ state, onChange }: StateFilterProps): ReactNode {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = (): void => setIsOpen(false);

  function selectState(code: string): void {
    onChange(code);
    closeDialog();
  }

  return (
    <>
      <Button
        variant="text"
        compact
        icon={filterIcon}
        label={LABELS_BY_STATE[state] ?? state}
        aria-label={`Filter by state: ${LABELS_BY_STATE[state]}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
      {isOpen && (
        <Dialog
          title="Filter by state"
          onDismiss={closeDialog}
          actions={<Button variant="text" label="Cancel" onPress={closeDialog} />}
        >
          <View role="radiogroup" aria-label="State">
            {Object.entries(LABELS_BY_STATE).map(([code, label]) => (
              <Touchable
                key={code}
                role="radio"
                aria-checked={code === state}
                onPress={() => selectState(code)}
                style={styles.option}
              >
                <Text color={code === state ? "accent" : "text"} style={styles.optionLabel}>
                  {label}
                </Text>
                {code === state && <Icon icon={checkIcon} color={colors.accent} />}
              </Touchable>
            ))}
          </View>
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { maxWidth: "100%", marginRight: -spacing.md },
  option: { minHeight: sizes.touchTarget, flexDirection: "row", alignItems: "center" },
  optionLabel: { flex: 1 },
});

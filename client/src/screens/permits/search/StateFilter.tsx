import filterIcon from "@iconify-icons/mdi/filter-variant";
import { STATE_NAMES } from "@trailmuster/contract/states";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/components/controls/Button";
import { ChoiceDialog } from "@/components/dialogs/ChoiceDialog";
import { spacing } from "@/core/theme";

const LABELS_BY_STATE: Record<string, string> = { "": "All states", ...STATE_NAMES };
const STATE_OPTIONS = Object.entries(LABELS_BY_STATE).map(([value, label]) => ({ value, label }));

interface StateFilterProps {
  /** A two-letter code, or "" for all states. */
  state: string;
  onChange(state: string): void;
}

export function StateFilter({ state, onChange }: StateFilterProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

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
        <ChoiceDialog
          title="Filter by state"
          options={STATE_OPTIONS}
          value={state}
          onSelect={onChange}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginRight: -spacing.md },
});

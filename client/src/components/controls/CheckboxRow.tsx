import uncheckedIcon from "@iconify-icons/mdi/checkbox-blank-outline";
import checkedIcon from "@iconify-icons/mdi/checkbox-marked";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { sizes, spacing } from "@/core/theme";
import { useTheme } from "@/hooks/useTheme";
import { Icon } from "../images/Icon";
import { Text } from "../text/Text";
import type { ToggleProps } from "./Checkbox";
import { Touchable } from "./Touchable";

/** A checkbox whose label is visible and part of the press target. */
export function CheckboxRow({
  label,
  hint,
  checked,
  onChange,
}: ToggleProps & { hint?: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={styles.row}
    >
      <Icon
        icon={checked ? checkedIcon : uncheckedIcon}
        color={checked ? colors.accent : colors.quiet}
      />
      <View style={styles.texts}>
        <Text weight="medium">{label}</Text>
        {hint ? (
          <Text variant="caption" color="quiet">
            {hint}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  texts: { flex: 1 },
});

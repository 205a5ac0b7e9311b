import type { GearFields } from "@trailmuster/contract/gear";
import type { UnitSystem } from "@trailmuster/contract/profiles";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Checkbox } from "@/components/controls/Checkbox";
import { Text } from "@/components/text/Text";
import { spacing } from "@/core/theme";
import { formatItemTitle, formatItemWeight, joinDetails } from "../itemLabels";

interface PreviewItemProps {
  item: GearFields;
  unitSystem: UnitSystem;
  isDuplicate: boolean;
  isSelected: boolean;
  onSelect(isSelected: boolean): void;
}

export function PreviewItem({
  item,
  unitSystem,
  isDuplicate,
  isSelected,
  onSelect,
}: PreviewItemProps): ReactNode {
  const details = joinDetails([
    item.everyoneBrings && "Everyone brings",
    formatItemWeight(item, unitSystem),
    ...item.note.split("\n"),
  ]);
  return (
    <View style={styles.row}>
      <Checkbox label={`Include ${item.name}`} checked={isSelected} onChange={onSelect} />
      <View style={styles.texts}>
        <Text weight="medium" color={isSelected ? "text" : "quiet"}>
          {formatItemTitle(item)}
        </Text>
        {details !== "" && (
          <Text variant="caption" color="quiet" numberOfLines={2}>
            {details}
          </Text>
        )}
        {isDuplicate && (
          <Text variant="caption" color="warning">
            Already on this trip's list
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.xs, padding: spacing.xs },
  texts: { flex: 1, gap: 2, paddingVertical: spacing.xs, paddingRight: spacing.md },
});

import editIcon from "@iconify-icons/mdi/pencil-outline";
import { formatItemTitle } from "@trailmuster/contract/gear";
import type { UnitSystem } from "@trailmuster/contract/profiles";
import isEqual from "fast-deep-equal";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Checkbox } from "@/components/controls/Checkbox";
import { Touchable } from "@/components/controls/Touchable";
import { Icon } from "@/components/images/Icon";
import { Text } from "@/components/text/Text";
import { joinDetails } from "@/core/joinDetails";
import { sizes, spacing } from "@/core/theme";
import { formatItemWeight } from "../itemLabels";
import type { PreviewEntry } from "./previewEntries";

interface PreviewItemProps {
  entry: PreviewEntry;
  unitSystem: UnitSystem;
  onSelect(entries: PreviewEntry[], isSelected: boolean): void;
  onOpen(entry: PreviewEntry): void;
}

// Props are compared by value, because every edit rebuilds all the entries.
export const PreviewItem = memo(function PreviewItem({
  entry,
  unitSystem,
  onSelect,
  onOpen,
}: PreviewItemProps): ReactNode {
  const { item, broughtBy, warning, isFixed, isDuplicate, isSelected } = entry;
  const details = joinDetails([
    isFixed && "Edited",
    // A row with a warning is not listed under its category.
    warning !== undefined && item.category,
    item.everyoneBrings && "Everyone brings",
    broughtBy !== null && `Brought by ${broughtBy}`,
    formatItemWeight(item, unitSystem),
    ...item.note.split("\n"),
  ]);
  return (
    <View style={styles.row}>
      <Checkbox
        label={`Include ${item.name}`}
        checked={isSelected}
        onChange={checked => onSelect([entry], checked)}
      />
      <Touchable
        accessibilityHint="Edits this row"
        onPress={() => onOpen(entry)}
        style={styles.content}
      >
        <View style={styles.texts}>
          <Text weight="medium" color={isSelected ? "text" : "quiet"}>
            {formatItemTitle(item)}
          </Text>
          {details !== "" && (
            <Text variant="caption" color="quiet" numberOfLines={2}>
              {details}
            </Text>
          )}
          {warning !== undefined && !isFixed && (
            <Text variant="caption" color="warning">
              {warning}
            </Text>
          )}
          {isDuplicate && (
            <Text variant="caption" color="warning">
              Already on this trip's list
            </Text>
          )}
        </View>
        <Icon icon={editIcon} size={18} />
      </Touchable>
    </View>
  );
}, isEqual);

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.xs, padding: spacing.xs },
  content: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingRight: spacing.md,
  },
  texts: { flex: 1, gap: 2, paddingVertical: spacing.xs },
});

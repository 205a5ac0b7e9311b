import { getCategoryKey } from "@trailmuster/contract/gear";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { ScrollView, View } from "react-native";
import { Touchable } from "@/components/controls/Touchable";
import { Text } from "@/components/text/Text";
import { radii, sizes, spacing } from "@/core/theme";
import { createStyles } from "@/hooks/useTheme";
import type { GearForm } from "./useGearForm";

interface CategoryChipsProps {
  control: GearForm["control"];
  categories: string[];
  onSelect?(): void;
}

/** Sets the form's category. Pressing the selected chip clears it. */
export function CategoryChips({ control, categories, onSelect }: CategoryChipsProps): ReactNode {
  const styles = useStyles();
  const { field } = useController({ control, name: "category" });
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Suggested categories"
      keyboardShouldPersistTaps="always"
      contentContainerStyle={styles.chips}
    >
      {categories.map(category => {
        const isSelected = getCategoryKey(category) === getCategoryKey(field.value);
        return (
          <Touchable
            key={category}
            role="radio"
            aria-checked={isSelected}
            onPress={() => {
              field.onChange(isSelected ? "" : category);
              onSelect?.();
            }}
            style={styles.target}
          >
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
              <Text variant="small" weight="medium" color={isSelected ? "onAccent" : "text"}>
                {category}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chips: { gap: spacing.sm },
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: "center" },
  chip: {
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.control,
    backgroundColor: colors.track,
  },
  selectedChip: { backgroundColor: colors.accent },
}));

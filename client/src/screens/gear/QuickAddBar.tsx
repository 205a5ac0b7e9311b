import closeIcon from "@iconify-icons/mdi/close";
import plusIcon from "@iconify-icons/mdi/plus";
import detailsIcon from "@iconify-icons/mdi/tune-variant";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/controls/IconButton";
import { FormTextField } from "@/components/forms/FormTextField";
import { BottomBar } from "@/components/layout/BottomBar";
import { sizes, spacing } from "@/core/theme";
import { useTripField } from "@/hooks/useTrips";
import { CategoryChips } from "./CategoryChips";
import { suggestCategories } from "./categories";
import type { GearForm } from "./useGearForm";

interface QuickAddBarProps {
  tripId: string;
  form: GearForm;
  onSubmit(): void;
  onShowDetails(): void;
  onClose(): void;
}

export function QuickAddBar({
  tripId,
  form,
  onSubmit,
  onShowDetails,
  onClose,
}: QuickAddBarProps): ReactNode {
  const categories = suggestCategories(useTripField(tripId, "gear") ?? []);
  const focusName = (): void => form.setFocus("name");
  return (
    <BottomBar style={styles.bar}>
      <View style={styles.row}>
        <CategoryChips control={form.control} categories={categories} onSelect={focusName} />
        <IconButton icon={closeIcon} label="Close" onPress={onClose} />
      </View>
      <View style={styles.row}>
        <FormTextField
          control={form.control}
          name="name"
          label="Item name"
          hideLabel
          placeholder="Item name"
          autoFocus
          enterKeyHint="next"
          submitBehavior="submit"
          // react-native-web does not support `submitBehavior`.
          blurOnSubmit={false}
          onSubmitEditing={() => onSubmit()}
          containerStyle={styles.field}
        />
        <IconButton icon={detailsIcon} label="More details" onPress={onShowDetails} />
        <IconButton
          icon={plusIcon}
          label="Add"
          filled
          onPress={() => {
            onSubmit();
            focusName();
          }}
        />
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: "center",
    gap: spacing.xs,
    padding: spacing.md,
    paddingTop: spacing.xs,
  },
  row: {
    width: "100%",
    maxWidth: sizes.contentWidth,
    flexDirection: "row",
    alignItems: "flex-start",
    gap: spacing.xs,
  },
  field: { flex: 1 },
});

import selectIcon from "@iconify-icons/mdi/checkbox-multiple-marked-circle-outline";
import plusIcon from "@iconify-icons/mdi/plus";
import exportIcon from "@iconify-icons/mdi/tray-arrow-up";
import weightIcon from "@iconify-icons/mdi/weight";
import { useNavigation } from "@react-navigation/native";
import type { GearItem } from "@trailmuster/contract/gear";
import { memo, type ReactNode, type RefObject } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/controls/Button";
import { OverflowMenu } from "@/components/controls/OverflowMenu";
import { SegmentedControl } from "@/components/controls/SegmentedControl";
import { spacing } from "@/core/theme";
import { useShareFile } from "@/hooks/useShareFile";
import { useTripField } from "@/hooks/useTrips";
import type { GearFilter } from "./checklistRows";
import { buildGearCsv } from "./gearCsv";
import { IMPORT_SOURCES } from "./importing/importSources";
import type { GearScope } from "./useGearScope";

const FILTER_OPTIONS = [
  { value: "all", label: "All" },
  { value: "mine", label: "Mine" },
  { value: "unclaimed", label: "Unclaimed" },
] as const;

interface GearToolbarProps {
  scope: GearScope;
  /** A ref, so that a tick does not render the toolbar again. */
  gearRef: RefObject<GearItem[]>;
  filter: GearFilter;
  onChangeFilter(filter: GearFilter): void;
  hasAddButton: boolean;
  onChangeMode(mode: "adding" | "selecting"): void;
}

export const GearToolbar = memo(function GearToolbar({
  scope: { tripId, crew },
  gearRef,
  filter,
  onChangeFilter,
  hasAddButton,
  onChangeMode,
}: GearToolbarProps): ReactNode {
  const navigation = useNavigation();
  const shareFile = useShareFile();
  const tripName = useTripField(tripId, "trip")?.name ?? "Trip";

  function exportGear(): void {
    const text = buildGearCsv(gearRef.current, crew);
    shareFile({ name: `${tripName} gear.csv`, mimeType: "text/csv", text });
  }

  const actions = [
    { label: "Select items", icon: selectIcon, onPress: () => onChangeMode("selecting") },
    {
      label: "Enter my weights",
      icon: weightIcon,
      onPress: () => navigation.navigate("GearWeights", { tripId }),
    },
    ...IMPORT_SOURCES.map(({ value: source, actionLabel, icon }) => ({
      label: actionLabel,
      icon,
      onPress: () => navigation.navigate("GearImport", { tripId, source }),
    })),
    { label: "Export as CSV", icon: exportIcon, onPress: exportGear },
  ];
  return (
    <View style={styles.toolbar}>
      <View style={styles.filter}>
        <SegmentedControl
          label="Show"
          options={FILTER_OPTIONS}
          value={filter}
          onChange={onChangeFilter}
        />
      </View>
      {hasAddButton && (
        <Button
          label="Add item"
          icon={plusIcon}
          compact
          onPress={() => onChangeMode("adding")}
          style={styles.addButton}
        />
      )}
      <OverflowMenu label="Gear list options" actions={actions} />
    </View>
  );
});

const styles = StyleSheet.create({
  toolbar: { flexDirection: "row", alignItems: "center", marginRight: -spacing.md },
  filter: { flex: 1 },
  addButton: { marginLeft: spacing.md },
});

import exportIcon from "@iconify-icons/mdi/tray-arrow-up";
import { useNavigation } from "@react-navigation/native";
import type { GearItem } from "@trailmuster/contract/gear";
import type { ReactNode } from "react";
import { OverflowMenu } from "@/components/controls/OverflowMenu";
import { useShareFile } from "@/hooks/useShareFile";
import { useTripField } from "@/hooks/useTrips";
import { buildGearCsv } from "./gearCsv";
import { IMPORT_SOURCES } from "./importing/importSources";
import type { GearScope } from "./useGearScope";

export function GearMenu({ scope, gear }: { scope: GearScope; gear: GearItem[] }): ReactNode {
  const { tripId, crew } = scope;
  const navigation = useNavigation();
  const shareFile = useShareFile();
  const tripName = useTripField(tripId, "trip")?.name ?? "Trip";

  function exportGear(): void {
    const text = buildGearCsv(gear, crew);
    shareFile({ name: `${tripName} gear.csv`, mimeType: "text/csv", text });
  }

  const importActions = IMPORT_SOURCES.map(({ value: source, actionLabel, icon }) => ({
    label: actionLabel,
    icon,
    onPress: () => navigation.navigate("GearImport", { tripId, source }),
  }));
  return (
    <OverflowMenu
      label="Gear list options"
      actions={[
        ...importActions,
        { label: "Export as CSV", icon: exportIcon, onPress: exportGear },
      ]}
    />
  );
}

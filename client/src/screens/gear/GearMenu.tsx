import exportIcon from "@iconify-icons/mdi/tray-arrow-up";
import { useNavigation } from "@react-navigation/native";
import type { GearItem } from "@trailmuster/contract/gear";
import type { ReactNode } from "react";
import { OverflowMenu } from "@/components/OverflowMenu";
import { useToast } from "@/hooks/useToast";
import { useTripField } from "@/hooks/useTrips";
import { shareFile } from "@/services/files";
import { buildGearCsv } from "./gearCsv";
import { IMPORT_SOURCES } from "./importing/importSources";
import type { GearScope } from "./useGearScope";

export function GearMenu({ scope, gear }: { scope: GearScope; gear: GearItem[] }): ReactNode {
  const { tripId, crew } = scope;
  const navigation = useNavigation();
  const showToast = useToast();
  const tripName = useTripField(tripId, "trip")?.name ?? "Trip";

  async function exportGear(): Promise<void> {
    try {
      const text = buildGearCsv(gear, crew);
      await shareFile({ name: `${tripName} gear.csv`, mimeType: "text/csv", text });
    } catch {
      showToast({ message: "Couldn't export the list. Please try again." });
    }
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

import copyIcon from "@iconify-icons/mdi/content-copy";
import markerIcon from "@iconify-icons/mdi/map-marker";
import mapIcon from "@iconify-icons/mdi/map-outline";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { type Coordinates, formatCoordinates } from "@/core/coordinates";
import { spacing } from "@/core/theme";
import { useCopyText } from "@/hooks/useCopyText";
import { useIsMapAvailable } from "@/hooks/useIsMapAvailable";
import { useToast } from "@/hooks/useToast";
import { openInMapsApp } from "@/services/device/maps";
import { Button } from "../controls/Button";
import { IconTile } from "../images/IconTile";
import { Card } from "../layout/Card";
import { ListRow } from "../lists/ListRow";
import { PinMap } from "./PinMap";

interface LocationProps extends Coordinates {
  label: string;
}

/** The content of `LocationMap`, for use inside another card. */
export function LocationDetails({ label, ...pin }: LocationProps): ReactNode {
  const isMapAvailable = useIsMapAvailable();
  const copyText = useCopyText();
  const showToast = useToast();
  const coordinatesText = formatCoordinates(pin);

  async function openMapsApp(): Promise<void> {
    try {
      await openInMapsApp(pin, label);
    } catch {
      showToast({ message: "Couldn't open a maps app. Copy the coordinates instead." });
    }
  }

  return (
    <View>
      {/* The key recenters the map when the pin moves. */}
      {isMapAvailable && <PinMap key={coordinatesText} pin={pin} height={180} />}
      <ListRow leading={<IconTile icon={markerIcon} />} title={label} subtitle={coordinatesText} />
      <View style={styles.actions}>
        <Button
          variant="outlined"
          compact
          icon={copyIcon}
          label="Copy"
          aria-label="Copy coordinates"
          onPress={() => copyText(coordinatesText, "Coordinates copied")}
          style={styles.action}
        />
        <Button
          variant="outlined"
          compact
          icon={mapIcon}
          label="Open in Maps"
          onPress={openMapsApp}
          style={styles.action}
        />
      </View>
    </View>
  );
}

/** A card with a location's coordinates and actions, and its map where one can load. */
export function LocationMap(props: LocationProps): ReactNode {
  return (
    <Card>
      <LocationDetails {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  action: { flexGrow: 1, flexShrink: 1 },
});

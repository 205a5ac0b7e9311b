import copyIcon from "@iconify-icons/mdi/content-copy";
import markerIcon from "@iconify-icons/mdi/map-marker";
import type { ReactNode } from "react";
import { View } from "react-native";
import { type Coordinates, formatCoordinates } from "@/core/coordinates";
import { useCopyText } from "@/hooks/useCopyText";
import { useIsMapAvailable } from "@/hooks/useIsMapAvailable";
import { useToast } from "@/hooks/useToast";
import { openInMapsApp } from "@/services/device/maps";
import { IconButton } from "../controls/IconButton";
import { IconTile } from "../images/IconTile";
import { Card } from "../layout/Card";
import { ListRow } from "../lists/ListRow";
import { Text } from "../text/Text";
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
      {isMapAvailable && <PinMap key={coordinatesText} pin={pin} height={140} />}
      <ListRow
        leading={<IconTile icon={markerIcon} />}
        title={label}
        subtitle={coordinatesText}
        onPress={openMapsApp}
        control={
          <IconButton
            icon={copyIcon}
            label="Copy coordinates"
            onPress={() => copyText(coordinatesText, "Coordinates copied")}
          />
        }
      >
        <Text variant="caption" weight="semibold" color="accent">
          Open in Maps
        </Text>
      </ListRow>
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

import crosshairsIcon from "@iconify-icons/mdi/crosshairs-gps";
import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useRef } from "react";
import { View } from "react-native";
import { radii, spacing } from "@/core/theme";
import { createStyles } from "@/hooks/useTheme";
import { requestDeviceLocation } from "@/services/device/maps";
import { IconButton } from "../controls/IconButton";
import { Text } from "../text/Text";
import { GoogleMap, type GoogleMapHandle, type GoogleMapProps, type MapCamera } from "./GoogleMap";

const PIN_ZOOM = 12;
const UNITED_STATES_CAMERA: MapCamera = { center: { lat: 39.5, lon: -98.4 }, zoom: 3 };

interface PinMapProps extends Pick<GoogleMapProps, "pin" | "onPress"> {
  height: number;
}

/** A map with a button that centers it on the device. Mount it only if `useIsMapAvailable`. */
export function PinMap({ pin, height, onPress }: PinMapProps): ReactNode {
  const styles = useStyles();
  const mapRef = useRef<GoogleMapHandle>(null);
  const location = useMutation({
    mutationFn: requestDeviceLocation,
    onSettled(deviceLocation) {
      const center = deviceLocation ?? pin;
      if (center) mapRef.current?.moveCamera({ center, zoom: PIN_ZOOM });
    },
  });
  return (
    <View>
      <View style={[styles.map, { height }]}>
        <GoogleMap
          ref={mapRef}
          initialCamera={pin ? { center: pin, zoom: PIN_ZOOM } : UNITED_STATES_CAMERA}
          pin={pin}
          onPress={onPress}
        />
        <View style={styles.centerButton}>
          <IconButton
            icon={crosshairsIcon}
            label="Center on my location"
            disabled={location.isPending}
            onPress={location.mutate}
          />
        </View>
      </View>
      {(location.isError || location.data === null) && (
        <Text variant="caption" color="quiet" role="status" style={styles.notice}>
          Couldn't get your location. Check that location access is turned on.
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  map: { backgroundColor: colors.track },
  centerButton: {
    position: "absolute",
    top: spacing.sm,
    right: spacing.sm,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.round,
    backgroundColor: colors.card,
  },
  notice: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
}));

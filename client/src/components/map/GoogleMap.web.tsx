import { APIProvider, Map as MapView, Marker, useMap } from "@vis.gl/react-google-maps";
import { type ReactNode, useImperativeHandle, useState } from "react";
import { StyleSheet } from "react-native";
import type { Coordinates } from "@/core/coordinates";
import { useTheme } from "@/hooks/useTheme";
import { getMapsApiKey } from "@/services/device/maps";
import { Text } from "../text/Text";
import type { GoogleMapProps } from "./GoogleMap";

function toLatLng({ lat, lon }: Coordinates): { lat: number; lng: number } {
  return { lat, lng: lon };
}

// Separate from GoogleMap, because useMap must run inside APIProvider.
function TerrainMap({ initialCamera, pin, onPress, ref }: GoogleMapProps): ReactNode {
  const { isDark } = useTheme();
  const map = useMap();
  useImperativeHandle(ref, () => ({
    moveCamera: ({ center, zoom }) => map?.moveCamera({ center: toLatLng(center), zoom }),
  }));
  return (
    <MapView
      mapTypeId="terrain"
      colorScheme={isDark ? "DARK" : "LIGHT"}
      defaultCenter={toLatLng(initialCamera.center)}
      defaultZoom={initialCamera.zoom}
      disableDefaultUI
      zoomControl
      clickableIcons={false}
      onClick={({ detail: { latLng } }) => {
        if (latLng) onPress?.({ lat: latLng.lat, lon: latLng.lng });
      }}
    >
      {pin && <Marker position={toLatLng(pin)} />}
    </MapView>
  );
}

export function GoogleMap(props: GoogleMapProps): ReactNode {
  const [loadError, setLoadError] = useState<unknown>(null);
  if (loadError) {
    return (
      <Text variant="small" color="quiet" style={styles.error}>
        The map couldn't be loaded.
      </Text>
    );
  }
  return (
    <APIProvider apiKey={getMapsApiKey()} onError={setLoadError}>
      <TerrainMap {...props} />
    </APIProvider>
  );
}

const styles = StyleSheet.create({ error: { margin: "auto" } });

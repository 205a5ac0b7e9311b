import { type ReactNode, type Ref, useImperativeHandle, useRef } from "react";
import { StyleSheet } from "react-native";
import MapView, { type LatLng, Marker, PROVIDER_GOOGLE } from "react-native-maps";
import type { Coordinates } from "@/core/coordinates";
import { useTheme } from "@/hooks/useTheme";

export interface GoogleMapHandle {
  moveCamera(camera: MapCamera): void;
}

export interface MapCamera {
  center: Coordinates;
  zoom: number;
}

export interface GoogleMapProps {
  initialCamera: MapCamera;
  pin: Coordinates | null;
  onPress?(coordinates: Coordinates): void;
  ref: Ref<GoogleMapHandle>;
}

function toLatLng({ lat, lon }: Coordinates): LatLng {
  return { latitude: lat, longitude: lon };
}

export function GoogleMap({ initialCamera, pin, onPress, ref }: GoogleMapProps): ReactNode {
  const { isDark } = useTheme();
  const mapRef = useRef<MapView>(null);
  useImperativeHandle(ref, () => ({
    moveCamera: ({ center, zoom }) =>
      mapRef.current?.animateCamera({ center: toLatLng(center), zoom }),
  }));

  function handlePress(event: { nativeEvent: { coordinate: LatLng } }): void {
    const { latitude, longitude } = event.nativeEvent.coordinate;
    onPress?.({ lat: latitude, lon: longitude });
  }

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      mapType="terrain"
      userInterfaceStyle={isDark ? "dark" : "light"}
      initialCamera={{
        center: toLatLng(initialCamera.center),
        zoom: initialCamera.zoom,
        heading: 0,
        pitch: 0,
      }}
      toolbarEnabled={false}
      onPress={handlePress}
      // A press on a labeled feature, such as a trailhead, fires this in place of `onPress`.
      onPoiClick={handlePress}
      style={StyleSheet.absoluteFill}
    >
      {pin && <Marker coordinate={toLatLng(pin)} />}
    </MapView>
  );
}

import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from "expo-location";
import { Linking, Platform } from "react-native";
import type { Coordinates } from "@/core/coordinates";

/** Returns this platform's Google Maps key, or "" if the build has none. */
export function getMapsApiKey(): string {
  const apiKey = Platform.select({
    ios: process.env.EXPO_PUBLIC_GOOGLE_MAPS_IOS_KEY,
    android: process.env.EXPO_PUBLIC_GOOGLE_MAPS_ANDROID_KEY,
    web: process.env.EXPO_PUBLIC_GOOGLE_MAPS_WEB_KEY,
  });
  return apiKey ?? "";
}

/** Requests the location permission. Returns null if it is denied, and rejects without a fix. */
export async function requestDeviceLocation(): Promise<Coordinates | null> {
  const { granted } = await requestForegroundPermissionsAsync();
  if (!granted) return null;
  const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.Balanced });
  return { lat: coords.latitude, lon: coords.longitude };
}

/** Rejects if no installed app handles map links. */
export async function openInMapsApp({ lat, lon }: Coordinates, label: string): Promise<void> {
  const position = `${lat},${lon}`;
  // Parentheses delimit the label in a geo URI, and encodeURIComponent does not escape them.
  const name = encodeURIComponent(label.replace(/[()]/g, ""));
  await Linking.openURL(
    Platform.select({
      ios: `https://maps.apple.com/?ll=${position}&q=${name}`,
      android: `geo:${position}?q=${position}(${name})`,
      default: `https://www.google.com/maps/search/?api=1&query=${position}`,
    }),
  );
}

// Stands in for expo-linking and React Native's Linking.
import { DeviceEventEmitter, Linking, Platform } from "react-native";

let storedUrl: string | null = null;

Linking.addEventListener.mockImplementation((type, listener) =>
  DeviceEventEmitter.addListener(type, listener),
);

/** Delivers a universal link or an app link. On iOS, expo-linking stores only the first one. */
export function deliverLink(url: string) {
  storedUrl = Platform.OS === "ios" ? (storedUrl ?? url) : url;
  DeviceEventEmitter.emit("url", { url });
}

export const linkingModule = {
  createURL: () => "trailmuster://",
  getLinkingURL: () => storedUrl,
  useLinkingURL: () => storedUrl,
  clearInitialURL() {
    storedUrl = null;
  },
  addEventListener: Linking.addEventListener,
};

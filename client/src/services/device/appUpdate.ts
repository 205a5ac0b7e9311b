import Constants from "expo-constants";
import { Linking, Platform } from "react-native";

const STORE_URL =
  Platform.OS === "ios"
    ? (Constants.expoConfig?.ios?.appStoreUrl ?? "itms-apps://apps.apple.com")
    : `https://play.google.com/store/apps/details?id=${Constants.expoConfig?.android?.package}`;

export function startAppUpdate(): Promise<void> {
  return Linking.openURL(STORE_URL);
}

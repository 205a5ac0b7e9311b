import { isRunningInExpoGo, registerRootComponent } from "expo";
import { useFonts } from "expo-font";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { syncInBackground } from "@/contexts/backgroundSync";
import type { AppServices } from "@/core/services";
import { defineBackgroundTask } from "@/services/device/backgroundTask";
import { App } from "../../client/App";
import { DEV_PORTS } from "../ports";
import { EXPO_GO_FONTS } from "./expoGoFonts";
import { createLocalPushGateway } from "./pushGateway";

// On a phone, localhost is the phone, so use this computer's LAN address.
const host = Platform.OS === "web" ? window.location.hostname : process.env.EXPO_PUBLIC_DEV_HOST;

const services: AppServices = {
  apiUrl: `http://${host}:${process.env.EXPO_PUBLIC_DEV_API_PORT}`,
  publicUrl: `http://${host}:${DEV_PORTS.expo}`,
  pushGateway: createLocalPushGateway(`http://${host}:${DEV_PORTS.devPage}`),
};

function DevApp(): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(isRunningInExpoGo() ? EXPO_GO_FONTS : {});
  return (areFontsLoaded || fontError) && <App services={services} />;
}

registerRootComponent(DevApp);
defineBackgroundTask(() => syncInBackground(services));

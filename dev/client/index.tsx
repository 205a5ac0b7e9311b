import { registerRootComponent } from "expo";
import { Platform } from "react-native";
import { syncInBackground } from "@/contexts/backgroundSync";
import type { AppServices } from "@/core/services";
import { defineBackgroundTask } from "@/services/device/backgroundTask";
import { App } from "../../client/App";
import { DEV_PORTS } from "../ports";
import { createLocalPushGateway } from "./pushGateway";

// On a phone, localhost is the phone, so use this computer's LAN address.
const host = Platform.OS === "web" ? window.location.hostname : process.env.EXPO_PUBLIC_DEV_HOST;

const services: AppServices = {
  apiUrl: `http://${host}:${process.env.EXPO_PUBLIC_DEV_API_PORT}`,
  publicUrl: `http://${host}:${DEV_PORTS.expo}`,
  pushGateway: createLocalPushGateway(`http://${host}:${DEV_PORTS.devPage}`),
};

registerRootComponent(() => <App services={services} />);
defineBackgroundTask(() => syncInBackground(services));

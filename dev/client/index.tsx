import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { Platform } from "react-native";
import type { AppServices } from "@/core/services";
import { App } from "../../client/App";
import { DEV_PORTS } from "../ports";
import { createLocalPushGateway } from "./pushGateway";

// On a phone, localhost is the phone, so use the host that served the bundle.
const host =
  Platform.OS === "web" ? window.location.hostname : Constants.expoConfig?.hostUri?.split(":")[0];

const services: AppServices = {
  apiUrl: `http://${host}:${process.env.EXPO_PUBLIC_DEV_API_PORT}`,
  publicUrl: `http://${host}:${DEV_PORTS.expo}`,
  pushGateway: createLocalPushGateway(`http://${host}:${DEV_PORTS.devPage}`),
};

registerRootComponent(() => <App services={services} />);

import "@/core/configureZod";
import { registerRootComponent } from "expo";
import { createElement } from "react";
import { syncInBackground } from "@/contexts/backgroundSync";
import { getApiUrl } from "@/core/environment";
import type { AppServices } from "@/core/services";
import { defineBackgroundTask } from "@/services/device/backgroundTask";
import { registerServiceWorker } from "@/services/device/serviceWorker";
import { App } from "./App";

// There is no push vendor, so no PushGateway is handed in.
const services: AppServices = { apiUrl: getApiUrl(), publicUrl: getApiUrl() };

registerRootComponent(() => createElement(App, { services }));
registerServiceWorker();
defineBackgroundTask(() => syncInBackground(services));

import "@/core/configureZod";
import { registerRootComponent } from "expo";
import { createElement } from "react";
import { getApiUrl } from "@/core/environment";
import type { AppServices } from "@/core/services";
import { registerServiceWorker } from "@/services/device/serviceWorker";
import { App } from "./App";

// There is no push vendor, so no PushGateway is handed in.
const services: AppServices = { apiUrl: getApiUrl(), publicUrl: getApiUrl() };

registerRootComponent(() => createElement(App, { services }));
registerServiceWorker();

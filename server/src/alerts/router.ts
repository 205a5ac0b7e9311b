import type { Router } from "../core/router";

export const publicAlertsRouter: Router = async () => {};

export const alertsRouter: Router = async () => {};

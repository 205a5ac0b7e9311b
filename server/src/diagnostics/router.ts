import type { Router } from "../core/router";

export const diagnosticsRouter: Router = async () => {};

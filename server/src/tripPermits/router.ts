import type { Router } from "../core/router";

export const tripPermitsRouter: Router = async () => {};

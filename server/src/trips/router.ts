import type { Router } from "../core/router";

export const tripsRouter: Router = async () => {};

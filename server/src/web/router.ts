import type { Router } from "../core/router";

export const webRouter: Router = async () => {};

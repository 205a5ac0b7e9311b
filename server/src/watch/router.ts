import type { Router } from "../core/router";

export const watchRouter: Router = async () => {};

import type { Router } from "../core/router";

export const permitsRouter: Router = async () => {};

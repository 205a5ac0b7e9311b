import type { Router } from "../core/router";

export const gearListsRouter: Router = async () => {};

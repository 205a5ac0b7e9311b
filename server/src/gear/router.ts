import type { Router } from "../core/router";

export const gearRouter: Router = async () => {};

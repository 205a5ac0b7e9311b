import type { Router } from "../core/router";

export const membersRouter: Router = async () => {};

import type { Router } from "../core/router";

export const invitesRouter: Router = async () => {};

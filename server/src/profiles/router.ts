import type { Router } from "../core/router";

export const publicProfilesRouter: Router = async () => {};

export const profilesRouter: Router = async () => {};

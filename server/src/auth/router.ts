import type { Router } from "../core/router";

export const publicAuthRouter: Router = async () => {};

export const authRouter: Router = async () => {};

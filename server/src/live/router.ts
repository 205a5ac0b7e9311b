import type { Router } from "../core/router";

export const socketRouter: Router = async () => {};

export const changesRouter: Router = async () => {};

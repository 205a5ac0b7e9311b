import type { Router } from "../core/router";

export const moderationRouter: Router = async () => {};

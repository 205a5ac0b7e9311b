import type { Router } from "../core/router";

export const calendarRouter: Router = async () => {};

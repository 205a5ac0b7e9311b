import type { Router } from "../core/router";

export const entriesRouter: Router = async () => {};

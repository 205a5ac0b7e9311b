import * as z from "zod";

// The web app's content security policy forbids the `new Function` with which zod compiles schemas.
// A schema reads this setting when it is created, so the entry point imports this module first.
z.config({ jitless: true });

// The worker's entry point when the server runs from source, because a thread inherits no
// TypeScript loader. The build compiles worker.ts to a file of this name.
import { register } from "tsx/esm/api";

register();
await import("./worker.ts");

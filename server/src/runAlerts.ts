// The entry point of `npm run alerts`.
import { runAlertJob } from "./alerts/job";
import { closeContext, openContext } from "./core/context";
import { exitWithError } from "./core/exitWithError";
import { createProductionServices } from "./productionServices";

try {
  const context = await openContext(createProductionServices());
  await runAlertJob(context);
  await closeContext(context);
} catch (error) {
  exitWithError(error);
}

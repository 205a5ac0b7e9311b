// The entry point of `npm run moderate`.
import { closeContext, openContext } from "./core/context";
import { exitWithError } from "./core/exitWithError";
import { parseCommand } from "./moderation/commands";
import { createProductionServices } from "./productionServices";

try {
  const runCommand = parseCommand(process.argv.slice(2));
  const context = await openContext(createProductionServices());
  console.log(await runCommand(context));
  await closeContext(context);
} catch (error) {
  exitWithError(error);
}

// `npm run permits:check`: compares the provider's responses with the adapter. It saves nothing.
import { exitWithError } from "./core/exitWithError";
import { parsePermitSourceSettings } from "./core/settings";
import { checkRecreationGov } from "./permits/recreationGov/check";

try {
  const results = await checkRecreationGov(parsePermitSourceSettings(process.env));
  for (const { name, summary, differences } of results) {
    console.log(`${differences.length > 0 ? "DIFFERS" : "OK     "} ${name}: ${summary}`);
    for (const difference of differences) console.log(`        - ${difference}`);
  }
  process.exitCode = results.some(result => result.differences.length > 0) ? 1 : 0;
} catch (error) {
  exitWithError(error);
}

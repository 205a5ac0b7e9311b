import type { AppContext } from "../core/context";
import {
  listTripFiles,
  removeFile,
  removeMessage,
  restoreAccount,
  suspendAccount,
} from "./operatorService";
import { findNewestReports } from "./repository";

const MAX_LISTED_REPORTS = 500;

interface Command {
  /** The name of the command's argument, if it takes one. */
  parameter?: string;
  /** Resolves to the text to print. */
  run(context: AppContext, argument: string): Promise<string>;
}

/** `JSON.stringify` leaves the C1 control characters, which a terminal would execute. */
function formatJsonLine(value: object): string {
  return JSON.stringify(value).replace(
    /\p{Cc}/gu,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, "0")}`,
  );
}

async function listReports({ db }: AppContext): Promise<string> {
  const reports = await findNewestReports(db, MAX_LISTED_REPORTS);
  return reports.map(formatJsonLine).join("\n");
}

async function listFiles(context: AppContext, idOrEmail: string): Promise<string> {
  return (await listTripFiles(context, idOrEmail)).map(formatJsonLine).join("\n");
}

const COMMANDS = new Map<string, Command>([
  ["reports", { run: listReports }],
  ["remove-message", { parameter: "MESSAGE_ID", run: removeMessage }],
  ["files", { parameter: "USER_ID_OR_EMAIL", run: listFiles }],
  ["remove-file", { parameter: "FILE_ID", run: removeFile }],
  ["suspend", { parameter: "USER_ID_OR_EMAIL", run: suspendAccount }],
  ["restore", { parameter: "USER_ID_OR_EMAIL", run: restoreAccount }],
]);

/** Returns the command that `commandLine` names, bound to its argument, or throws the usage. */
export function parseCommand(commandLine: string[]): (context: AppContext) => Promise<string> {
  const [name = "", ...commandArguments] = commandLine;
  const command = COMMANDS.get(name);
  if (!command || commandArguments.length !== (command.parameter ? 1 : 0)) {
    const forms = [...COMMANDS].map(([key, { parameter = "" }]) => `${key} ${parameter}`.trim());
    throw new Error(`Usage: npm run moderate -- ${forms.join(" | ")}`);
  }
  return context => command.run(context, commandArguments[0] ?? "");
}

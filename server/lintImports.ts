// Fails if a directory of `src` imports from one that is listed after it, or is not listed.
import { readdirSync, readFileSync } from "node:fs";
import { dirname, join, sep } from "node:path";
import ts from "typescript";

const IMPORT_ORDER = [
  // Infrastructure
  "database",
  "gateways",
  "core",
  "mail",
  "delivery",
  "web",
  "idempotency",
  "batch",
  "diagnostics",
  // What the kinds stand on
  "tripCore",
  "profiles",
  "notices",
  "auth",
  "permits",
  "watch",
  "gearLists",
  "readMarks",
  // The kinds
  "activity",
  "textEdits",
  "members",
  "costs",
  "invites",
  "invitations",
  "groupLinks",
  "gear",
  "chat",
  "tripPermits",
  "datePolls",
  "files",
  "safety",
  "plan",
  // What spans the kinds
  "trips",
  "feed",
  "departures",
  "calendar",
  "safetyPage",
  "moderation",
  "news",
  "alerts",
  "account",
  "sockets",
  "jobs",
];

const SOURCE_DIRECTORY = join(import.meta.dirname, "src");

function getTopDirectory(path: string): string {
  return path.split(sep)[0] ?? "";
}

function listViolations(path: string): string[] {
  const directory = getTopDirectory(path);
  const index = IMPORT_ORDER.indexOf(directory);
  if (index === -1) return [`src/${directory} is missing from IMPORT_ORDER`];
  const allowed = ["paths", ...IMPORT_ORDER.slice(0, index + 1)];
  return ts
    .preProcessFile(readFileSync(join(SOURCE_DIRECTORY, path), "utf8"))
    .importedFiles.map(({ fileName }) => fileName)
    .filter(specifier => specifier.startsWith("."))
    .filter(specifier => !allowed.includes(getTopDirectory(join(dirname(path), specifier))))
    .map(specifier => `src/${path} imports ${specifier}, against IMPORT_ORDER`);
}

const violations = readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: "utf8" })
  .filter(path => path.endsWith(".ts") && path.includes(sep))
  .flatMap(listViolations);
for (const violation of new Set(violations)) console.error(violation);
process.exitCode = violations.length > 0 ? 1 : 0;

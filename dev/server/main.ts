import { once } from "node:events";
import { parseArgs } from "node:util";
import { exitWithError } from "@trailmuster/server/core/exitWithError";
import { createLogger } from "@trailmuster/server/core/logger";
import { parseSettings, type Settings } from "@trailmuster/server/core/settings";
import { startJobs } from "@trailmuster/server/jobs/runner";
import { createRecreationGovSource } from "@trailmuster/server/permits/recreationGov/source";
import { startServer } from "@trailmuster/server/server";
import { DEV_PORTS } from "../ports";
import { API_DOCS_PATH, apiDocsPlugin } from "./apiDocs";
import { startDevPage } from "./devPage/server";
import { startExpo } from "./expo";
import { getDatabaseUrl } from "./localDatabase";
import { createMailbox } from "./mailbox";
import { assertPortIsFree, findLanAddress } from "./network";
import { expireSavedPermits } from "./permitProvider/expireSavedPermits";
import { startPermitProvider } from "./permitProvider/server";
import { prepareDatabase } from "./prepareDatabase";
import { createLocalPushGateway } from "./pushGateway";
import { DEMO_NAMES, DEMO_PASSWORD, getDemoEmail } from "./seed/demoUsers";
import { seedEmptyDatabase } from "./seed/seed";

const { values: options } = parseArgs({ options: { "live-permits": { type: "boolean" } } });
const usesLivePermits = options["live-permits"] === true;
const lanAddress = process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? findLanAddress();
const advertisedHost = lanAddress ?? "localhost";

function parseDevSettings(): Settings {
  // A separate database keeps sample lottery dates from ever appearing among real ones.
  const defaultDatabase = usesLivePermits ? "trailmuster_dev_live" : "trailmuster_dev";
  return parseSettings({
    DATABASE_URL: getDatabaseUrl(process.env.PGDATABASE ?? defaultDatabase),
    PUBLIC_URL: `http://localhost:${DEV_PORTS.expo}`,
    PORT: String(DEV_PORTS.api),
    SMTP_URL: "smtp://unused.invalid",
    MAIL_FROM: "Trailmuster <hello@trailmuster.example>",
    SUPPORT_EMAIL: "support@trailmuster.example",
    LOG_LEVEL: "warn",
    ...process.env,
    ...(!usesLivePermits && {
      RECREATION_GOV_URL: `http://127.0.0.1:${DEV_PORTS.permitProvider}`,
      RIDB_API_KEY: "",
    }),
  });
}

function printInstructions(settings: Settings): void {
  console.log(`
Trailmuster is running. Ctrl-C stops it.

  In a browser   http://localhost:${DEV_PORTS.expo}
  On a phone     ${lanAddress ? "npm run ios -w client, or npm run android -w client (docs/phones.md)" : "unavailable: this computer is on no network"}
  Mail, controls http://localhost:${DEV_PORTS.devPage}
  API reference  http://localhost:${settings.PORT}${API_DOCS_PATH}

  Test logins    ${DEMO_NAMES.map(getDemoEmail).join(", ")}
  Password       ${DEMO_PASSWORD}
  Any other address works too: its code is printed here.

  ${usesLivePermits ? "Permits come from the real Recreation.gov." : "Permit dates are sample data, not real lottery dates."}
`);
}

async function runDevEnvironment(): Promise<void> {
  const settings = parseDevSettings();
  for (const port of Object.values({ ...DEV_PORTS, api: settings.PORT }))
    await assertPortIsFree(port);
  await prepareDatabase(settings.DATABASE_URL);

  const provider = usesLivePermits
    ? undefined
    : await startPermitProvider({ port: DEV_PORTS.permitProvider, advertisedHost });
  const mailbox = createMailbox(mail =>
    console.log(`\nMail to ${mail.to}: ${mail.subject}\n${mail.text}\n`),
  );
  const pushGateway = createLocalPushGateway();
  const services = {
    settings,
    logger: createLogger(settings.LOG_LEVEL),
    clock: Date,
    mailer: mailbox,
    permitSource: createRecreationGovSource(settings),
    pushGateway,
  };

  await seedEmptyDatabase(services, { hasSamplePermits: !usesLivePermits });
  const { context } = await startServer(services, [apiDocsPlugin]);
  // Sample windows move with the date, and photo URLs with the LAN address.
  if (provider) await expireSavedPermits(context);
  const jobs = await startJobs(context);
  await startDevPage({ port: DEV_PORTS.devPage, context, mailbox, provider, pushGateway });
  const expo = await startExpo(settings.PORT, advertisedHost);
  printInstructions(settings);

  await Promise.race([once(expo, "exit"), once(process, "SIGINT"), once(process, "SIGTERM")]);
  await jobs.stop();
}

runDevEnvironment().then(() => process.exit(0), exitWithError);

import { randomUUID } from "node:crypto";
import { pino } from "pino";
import { createMailbox } from "../../../dev/server/mailbox";
import { startPermitProvider } from "../../../dev/server/permitProvider/server";
import { createSession } from "../../src/auth/sessions";
import type { ServerServices } from "../../src/core/context";
import { parseSettings } from "../../src/core/settings";
import { toInstant } from "../../src/database/columns";
import { createRecreationGovSource } from "../../src/permits/recreationGov/source";
import { profiles } from "../../src/profiles/models";
import { startServer } from "../../src/server";
import { createApiClient } from "./apiClient";
import { createTestDatabase } from "./testDatabase";

/** Real time plus an offset. */
function createTestClock() {
  let offsetMs = 0;
  return {
    now: () => Date.now() + offsetMs,
    advance(durationMs: number) {
      offsetMs += durationMs;
    },
  };
}

export interface TestServerOptions {
  environment?: NodeJS.ProcessEnv;
  services?: Partial<ServerServices>;
}

/** Starts the real server, without its jobs, on a free port and a new database. */
export async function startTestServer({ environment, services }: TestServerOptions = {}) {
  const database = await createTestDatabase();
  const mailbox = createMailbox();
  const provider = await startPermitProvider();
  const clock = createTestClock();
  const settings = parseSettings({
    DATABASE_URL: database.url,
    PUBLIC_URL: "https://trailmuster.example",
    SMTP_URL: "smtp://mail.invalid",
    MAIL_FROM: "Trailmuster <hello@trailmuster.example>",
    SUPPORT_EMAIL: "support@trailmuster.example",
    HOST: "127.0.0.1",
    PORT: "0",
    RECREATION_GOV_URL: provider.url,
    RIDB_URL: provider.url,
    ...environment,
  });
  const logger = pino({ level: "error" });
  const server = await startServer({
    settings,
    logger,
    clock,
    mailer: mailbox,
    permitSource: createRecreationGovSource(settings),
    ...services,
  });

  /** Creates a signed-in user directly, without the sign-in flow and its rate limits. */
  async function createUser(displayName = "Maya") {
    const id = randomUUID();
    const email = `${id}@example.com`;
    const createdAt = toInstant(clock.now());
    await server.context.db
      .insert(profiles)
      .values({ id, email, displayName, createdAt, termsAcceptedAt: createdAt });
    const token = await createSession(server.context, id);
    return { id, email, displayName, token, ...createApiClient(server.url, token) };
  }

  return {
    url: server.url,
    context: server.context,
    database,
    mailbox,
    provider,
    clock,
    signedOut: createApiClient(server.url),
    createUser,
    async close() {
      await server.close();
      await provider.close();
      await database.drop();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestUser = Awaited<ReturnType<TestServer["createUser"]>>;

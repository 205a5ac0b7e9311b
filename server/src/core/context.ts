import type { Logger } from "pino";
import { connectDatabase, type Database } from "../database/connection";
import { createConnectionError } from "../database/errors";
import { migrateDatabase } from "../database/migrate";
import type { Mailer } from "../gateways/mailer";
import type { PermitSource } from "../gateways/permitSource";
import type { PushGateway } from "../gateways/pushGateway";
import type { SmsSender } from "../gateways/smsSender";
import { createTripAnnouncer, type TripAnnouncer } from "./announcer";
import type { Settings } from "./settings";
import { createWorkQueues, type WorkQueues } from "./workQueue";

/** What an entry point hands to the server. */
export interface ServerServices {
  settings: Settings;
  logger: Logger;
  /** `Date` in production. All rules read the time here, never from SQL's now(). */
  clock: { now(): number };
  mailer: Mailer;
  smsSender?: SmsSender;
  permitSource: PermitSource;
  pushGateway?: PushGateway;
}

/** The first parameter of every service function. */
export interface AppContext extends ServerServices {
  db: Database;
  announcer: TripAnnouncer;
  workQueues: WorkQueues;
  /** The permit provider calls in progress, by resource key. */
  pendingRefetches: Map<string, Promise<void>>;
}

export async function openContext(services: ServerServices): Promise<AppContext> {
  await migrateDatabase(services.settings.DATABASE_URL).catch(cause => {
    throw createConnectionError(cause);
  });
  const db = connectDatabase(services.settings.DATABASE_URL, services.logger);
  return {
    ...services,
    db,
    announcer: createTripAnnouncer(db, services.logger),
    workQueues: createWorkQueues(),
    pendingRefetches: new Map(),
  };
}

export async function closeContext(context: AppContext): Promise<void> {
  await context.announcer.flush();
  context.mailer.close?.();
  await context.db.$client.end();
}

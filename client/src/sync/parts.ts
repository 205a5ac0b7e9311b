import { type ApiClient, createApiClient } from "@/services/api/client";
import type { Transport } from "@/services/api/transport";
import { type Connection, createConnection } from "./connection";
import type { SyncContext } from "./context";
import { createFileCopies, type FileCopies } from "./files/copies";
import { createUploads, type Uploads } from "./files/uploads";
import { createSelectors, type Selectors } from "./optimistic/selectors";
import { createOutboxStore, type OutboxStore } from "./outbox/outboxStore";
import { createSender, type Sender } from "./outbox/sender";
import { createSubmitter, type Submitter } from "./outbox/submitter";
import { createPermitStore, type PermitStore } from "./permits/permitStore";
import { createWatchlistSync, type WatchlistSync } from "./permits/watchlistSync";
import { createProfileSync, type ProfileSync } from "./profileSync";
import { type CatchUp, createCatchUp } from "./trips/catchUp";
import { createReadMarks, type ReadMarks } from "./trips/readMarks";
import { createSocketPool, type SocketPool } from "./trips/socketPool";
import { createTripStore, type TripStore } from "./trips/tripStore";

export interface EngineParts {
  connection: Connection;
  /** For requests that the user is waiting for. */
  api: ApiClient;
  selectors: Selectors;
  outbox: OutboxStore;
  trips: TripStore;
  readMarks: ReadMarks;
  catchUp: CatchUp;
  sockets: SocketPool;
  permits: PermitStore;
  watchlist: WatchlistSync;
  profile: ProfileSync;
  sender: Sender;
  submitter: Submitter;
  copies: FileCopies;
  uploads: Uploads;
}

/** Each part depends only on those before it. */
export function createEngineParts(context: SyncContext, transport: Transport): EngineParts {
  const connection = createConnection(context, transport);
  const api = createApiClient(connection.sendUntimed, context);
  const selectors = createSelectors(context.state);
  const outbox = createOutboxStore(context);
  const trips = createTripStore(context, outbox);
  const readMarks = createReadMarks(context, { connection, trips });
  const catchUp = createCatchUp(context, { connection, outbox, trips });
  const sockets = createSocketPool(context, { connection, catchUp, readMarks });
  const permits = createPermitStore(context);
  const watchlist = createWatchlistSync(context, { connection, outbox, permits });
  const profile = createProfileSync(context, { connection, outbox });
  const sender = createSender(context, {
    connection,
    outbox,
    sockets,
    catchUp,
    watchlist,
    profile,
  });
  const submitter = createSubmitter(context, { outbox, sender, selectors, catchUp });
  const copies = createFileCopies(context, api);
  const uploads = createUploads(context, { api, catchUp, copies });
  return {
    connection,
    api,
    selectors,
    outbox,
    trips,
    readMarks,
    catchUp,
    sockets,
    permits,
    watchlist,
    profile,
    sender,
    submitter,
    copies,
    uploads,
  };
}

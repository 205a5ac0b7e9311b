import { ApiError, createSignedOutError } from "@trailmuster/contract/errors";
import { REQUEST_TIMEOUT_MS } from "@trailmuster/contract/http";
import { COUNT_LIMITS } from "@trailmuster/contract/limits";
import { SESSION_CHANNEL } from "../auth/sessionChannel";
import { findTripChannel, type TripAnnouncement } from "../core/announcer";
import type { AppContext } from "../core/context";
import { startListener } from "../database/listener";
import {
  ACCOUNT_CHANGED_FRAME,
  ACCOUNT_CHANNEL,
  type AccountAnnouncement,
} from "../profiles/accountChannel";
import { type Connection, serializeFrame } from "./connection";
import { findLatestStamps, findValidTokenHashes } from "./repository";
import { createRefreshQueue, createRoom, type Room } from "./room";

// Bounds the delay of an event whose process stopped between its COMMIT and its NOTIFY.
const STAMP_CHECK_INTERVAL_MS = 2500;
const HEARTBEAT_INTERVAL_MS = 30_000;

interface Hub {
  /** Subscribes `connection` to its account, or to its trip, whose next read checks the membership. */
  add(connection: Connection): Promise<void>;
  remove(connection: Connection): void;
  /** Stops listening and drains every connection. */
  stop(): Promise<void>;
}

function sendAnnouncement(connection: Connection, announcement: AccountAnnouncement): void {
  const { caller, tripId, isReady } = connection;
  const isRecipient =
    caller.userId === announcement.userId && caller.tokenHash !== announcement.skippedTokenHash;
  if (isRecipient && tripId === null && isReady) {
    connection.sendFrames([serializeFrame(announcement.frame)]);
  }
}

/** Routes PostgreSQL's notifications to this process's connections. */
export function startHub(context: AppContext): Hub {
  const roomsByTripId = new Map<string, Room>();
  const connectionsByUserId = new Map<string, Connection[]>();
  const recentAnnouncements = new Set<AccountAnnouncement & { receivedAtMs: number }>();
  const refreshQueue = createRefreshQueue(context);

  const getConnections = (): Connection[] => [...connectionsByUserId.values()].flat();
  const getUserConnections = (userId: string): Connection[] =>
    connectionsByUserId.get(userId) ?? [];
  const logCheckFailure = (error: unknown): void =>
    context.logger.warn({ err: error }, "socket check failed; the periodic check will retry it");

  function refreshRoom({ tripId, events }: TripAnnouncement): void {
    const room = roomsByTripId.get(tripId);
    if (room) refreshQueue.add(room, events);
  }

  async function refreshOutdatedRooms(): Promise<void> {
    const tripIds = [...roomsByTripId.keys()];
    if (tripIds.length === 0) return;
    const latestStamps = await findLatestStamps(context.db, tripIds);
    for (const tripId of tripIds) {
      if (roomsByTripId.get(tripId)?.stamp !== latestStamps.get(tripId)) refreshRoom({ tripId });
    }
  }

  async function closeSignedOut(connections: Connection[]): Promise<void> {
    if (connections.length === 0) return;
    const tokenHashes = connections.map(connection => connection.caller.tokenHash);
    const validHashes = await findValidTokenHashes(context.db, tokenHashes);
    for (const connection of connections) {
      if (validHashes.has(connection.caller.tokenHash)) continue;
      connection.close(createSignedOutError());
    }
  }

  /** A device fetches while its socket connects, which it allows REQUEST_TIMEOUT_MS. */
  function dropOldAnnouncements(): void {
    const cutoffMs = context.clock.now() - REQUEST_TIMEOUT_MS;
    for (const announcement of recentAnnouncements) {
      if (announcement.receivedAtMs > cutoffMs) return;
      recentAnnouncements.delete(announcement);
    }
  }

  function handleAccountChange(payload: string): void {
    const announcement: AccountAnnouncement = JSON.parse(payload);
    dropOldAnnouncements();
    recentAnnouncements.add({ ...announcement, receivedAtMs: context.clock.now() });
    for (const connection of getUserConnections(announcement.userId)) {
      sendAnnouncement(connection, announcement);
    }
  }

  function addAccountConnection(connection: Connection): void {
    connection.markReady(0);
    dropOldAnnouncements();
    for (const announcement of recentAnnouncements) sendAnnouncement(connection, announcement);
  }

  const checkStamps = (): void => void refreshOutdatedRooms().catch(logCheckFailure);
  const checkSessions = (connections: Connection[]): void =>
    void closeSignedOut(connections).catch(logCheckFailure);

  const listener = startListener({
    databaseUrl: context.settings.DATABASE_URL,
    logger: context.logger,
    loadHandlers: async () => ({
      [await findTripChannel(context.db)]: payload => refreshRoom(JSON.parse(payload)),
      [ACCOUNT_CHANNEL]: handleAccountChange,
      [SESSION_CHANNEL]: userId => checkSessions(getUserConnections(userId)),
    }),
    onListening() {
      checkSessions(getConnections());
      checkStamps();
      for (const connection of getConnections()) {
        const { userId } = connection.caller;
        sendAnnouncement(connection, { userId, frame: ACCOUNT_CHANGED_FRAME });
      }
    },
  });
  const stampTimer = setInterval(checkStamps, STAMP_CHECK_INTERVAL_MS);
  const heartbeatTimer = setInterval(() => {
    const connections = getConnections();
    for (const connection of connections) connection.sendHeartbeat();
    checkSessions(connections);
  }, HEARTBEAT_INTERVAL_MS);

  return {
    async add(connection) {
      const { caller, tripId } = connection;
      const userConnections = getUserConnections(caller.userId);
      if (userConnections.length >= COUNT_LIMITS.socketsPerUser) {
        throw new ApiError(429, "too_many_sockets", "Too many open connections.");
      }
      connectionsByUserId.set(caller.userId, userConnections.concat(connection));
      // A sign-out that was announced during the handshake found no connection to close.
      await closeSignedOut([connection]);
      if (!connection.isOpen) return;
      if (tripId === null) return addAccountConnection(connection);
      const room = roomsByTripId.get(tripId) ?? createRoom(tripId);
      roomsByTripId.set(tripId, room);
      room.connections.add(connection);
      refreshQueue.add(room);
    },
    remove(connection) {
      const { caller, tripId } = connection;
      const remaining = getUserConnections(caller.userId).filter(other => other !== connection);
      if (remaining.length > 0) connectionsByUserId.set(caller.userId, remaining);
      else connectionsByUserId.delete(caller.userId);
      if (tripId === null) return;
      const room = roomsByTripId.get(tripId);
      room?.connections.delete(connection);
      if (room?.connections.size === 0) roomsByTripId.delete(tripId);
    },
    stop() {
      clearInterval(stampTimer);
      clearInterval(heartbeatTimer);
      for (const connection of getConnections()) connection.drain();
      return listener.stop();
    },
  };
}

import { ApiError, createTripAccessError } from "@trailmuster/contract/errors";
import type { TripEvent } from "@trailmuster/contract/events";
import { createBatchQueue } from "../core/batchQueue";
import type { AppContext } from "../core/context";
import { toApiError } from "../core/errors";
import { type ChangedRecords, findChangedRecords } from "../feed/repository";
import { toChangesPage } from "../feed/service";
import { buildAccessError } from "../tripCore/access";
import { type Connection, serializeFrame } from "./connection";

// Bounds the size of one result when every room is behind, as after a database outage.
export const MAX_ROOMS_PER_READ = 50;

/** This process's connections to one trip. */
export interface Room {
  tripId: string;
  connections: Set<Connection>;
  /** The last stamp sent. */
  stamp: number;
  /** The events that were announced since the last refresh, in any order. */
  announcedEvents: TripEvent[];
  /** True if the next refresh must read the feed. */
  needsRead: boolean;
}

interface RefreshQueue {
  /** Without `events`, the refresh reads the feed. */
  add(room: Room, events?: TripEvent[]): void;
}

export function createRoom(tripId: string): Room {
  // This stamp makes the first read return no events, only the trip's own stamp.
  const stamp = Number.MAX_SAFE_INTEGER;
  return { tripId, connections: new Set(), stamp, announcedEvents: [], needsRead: true };
}

function closeConnections(connections: Connection[], error: ApiError): void {
  for (const connection of connections) connection.close(error);
}

/** Returns true if another page follows. */
function sendPage(room: Room, connections: Connection[], records: ChangedRecords): boolean {
  const page = toChangesPage(records, room.stamp);
  const frames = page.events.map(serializeFrame);
  for (const connection of connections) {
    if (!records.joinedUserIds.includes(connection.caller.userId)) {
      connection.close(createTripAccessError("not_a_member"));
    } else if (!connection.isReady) {
      connection.markReady(page.stamp);
    } else if (page.diverged) {
      connection.close(new ApiError(503, "diverged", "The trip's history has changed."));
    } else {
      connection.sendEvents(frames, page.stamp);
    }
  }
  room.stamp = page.stamp;
  return page.more;
}

/**
 * Returns false, and sends nothing, unless `announcedEvents` continue from the room's stamp. If they
 * do, only messages follow the room's last read, so the members that it checked are unchanged.
 */
function trySendAnnouncedEvents(room: Room, announcedEvents: TripEvent[]): boolean {
  const events = announcedEvents
    .filter(event => event.stamp > room.stamp)
    .sort((a, b) => a.stamp - b.stamp);
  let stamp = room.stamp;
  for (const event of events) {
    if (event.previous !== stamp) return false;
    stamp = event.stamp;
  }
  const frames = events.map(serializeFrame);
  for (const connection of room.connections) {
    if (connection.isReady) connection.sendEvents(frames, stamp);
  }
  room.stamp = stamp;
  return true;
}

/** Sends each added room its new events. Rooms that must read the feed share one statement. */
export function createRefreshQueue({ db, logger }: AppContext): RefreshQueue {
  async function readAndSendEvents(rooms: Room[]): Promise<void> {
    // A connection added during the read waits for the next one: its user may have joined the
    // trip after this read's snapshot.
    const connectionsByRoom = new Map(rooms.map(room => [room, [...room.connections]]));
    try {
      const recordsByTripId = await findChangedRecords(db, rooms);
      for (const [room, connections] of connectionsByRoom) {
        const records = recordsByTripId.get(room.tripId);
        if (!records) closeConnections(connections, await buildAccessError(db, room.tripId));
        else if (sendPage(room, connections, records)) addRoom(room);
      }
    } catch (error) {
      // Ready connections stay open, and the hub's periodic stamp check retries for them.
      const connections = [...connectionsByRoom.values()].flat();
      closeConnections(
        connections.filter(connection => !connection.isReady),
        toApiError(error, logger),
      );
    }
  }

  const queue = createBatchQueue<Room>(async queuedRooms => {
    const roomsToRead: Room[] = [];
    for (const room of queuedRooms) {
      // The hub discards a room once it is empty, so this also leaves at most one room per trip.
      if (room.connections.size === 0) continue;
      const { announcedEvents, needsRead } = room;
      room.announcedEvents = [];
      room.needsRead = false;
      if (needsRead || !trySendAnnouncedEvents(room, announcedEvents)) roomsToRead.push(room);
    }
    while (roomsToRead.length > 0) {
      await readAndSendEvents(roomsToRead.splice(0, MAX_ROOMS_PER_READ));
    }
  });

  function addRoom(room: Room, events?: TripEvent[]): void {
    if (events) room.announcedEvents.push(...events);
    else room.needsRead = true;
    queue.add(room);
  }

  return { add: addRoom };
}

import { ApiError, createTripAccessError } from "@trailmuster/contract/errors";
import { type BatchQueue, createBatchQueue } from "../core/batchQueue";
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
}

export function createRoom(tripId: string): Room {
  // This stamp makes the first read return no events, only the trip's own stamp.
  return { tripId, connections: new Set(), stamp: Number.MAX_SAFE_INTEGER };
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

/** Sends each added room its new events. Rooms that wait together share one statement. */
export function createRefreshQueue({ db, logger }: AppContext): BatchQueue<Room> {
  async function refreshRooms(rooms: Room[]): Promise<void> {
    // A connection added during the read waits for the next one: its user may have joined the
    // trip after this read's snapshot.
    const connectionsByRoom = new Map(rooms.map(room => [room, [...room.connections]]));
    try {
      const recordsByTripId = await findChangedRecords(db, rooms);
      for (const [room, connections] of connectionsByRoom) {
        const records = recordsByTripId.get(room.tripId);
        if (!records) closeConnections(connections, await buildAccessError(db, room.tripId));
        else if (sendPage(room, connections, records)) queue.add(room);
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
    // The hub discards a room once it is empty, so this also leaves at most one room per trip.
    const rooms = queuedRooms.filter(room => room.connections.size > 0);
    while (rooms.length > 0) await refreshRooms(rooms.splice(0, MAX_ROOMS_PER_READ));
  });
  return queue;
}

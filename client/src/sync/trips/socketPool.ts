import { getLocalDate, isUpcoming } from "@trailmuster/contract/dates";
import { SOCKET_CLOSE_CODES } from "@trailmuster/contract/socket";
import { atom } from "jotai/vanilla";
import type { Connection } from "../connection";
import type { SyncContext } from "../context";
import { getBackoffMs } from "../task";
import type { CatchUp } from "./catchUp";
import { sortByRelevance } from "./tripIndex";
import { connectTripSocket, type TripSocket } from "./tripSocket";

/** The soonest trips have a socket without being open, for their unread counts. The rest poll. */
const MAX_BACKGROUND_SOCKETS = 5;

/** Keeps a socket connected for each open trip and each of the soonest trips, while online. */
export interface SocketPool {
  findReady(tripId: string): TripSocket | undefined;
  /** After the app was suspended, a socket can be dead without having closed. */
  replaceAll(): void;
}

interface SocketPoolParts {
  connection: Connection;
  catchUp: CatchUp;
}

interface Subscription {
  getSocket(): TripSocket;
  close(): void;
}

/** Connects, and reconnects with backoff, until closed. */
function subscribeToTrip(
  context: SyncContext,
  { connection, catchUp }: SocketPoolParts,
  tripId: string,
): Subscription {
  let failureCount = 0;
  let cancelReconnect: (() => void) | undefined;
  let socket = connectSocket();

  function connectSocket(): TripSocket {
    return connectTripSocket(context, tripId, {
      onReady(stamp) {
        failureCount = 0;
        catchUp.runIfBehind(tripId, stamp);
      },
      onEvent: event => catchUp.receiveEvent(tripId, event),
      onLost(closeCode) {
        failureCount += 1;
        const delayMs = getBackoffMs(failureCount, context.getRandom());
        cancelReconnect = context.clock.setTimer(() => {
          socket = connectSocket();
        }, delayMs);
        if (closeCode === SOCKET_CLOSE_CODES.signedOut) context.onSignedOut();
        else if (closeCode === SOCKET_CLOSE_CODES.noAccess) catchUp.run(tripId);
        else connection.check();
      },
    });
  }

  return {
    getSocket: () => socket,
    close() {
      cancelReconnect?.();
      socket.close();
    },
  };
}

export function createSocketPool(context: SyncContext, parts: SocketPoolParts): SocketPool {
  const { store, state, clock, signal } = context;
  const subscriptions = new Map<string, Subscription>();

  const liveTripIdsAtom = atom(get => {
    if (get(state.connection) !== "online") return [];
    const today = getLocalDate(clock.now());
    const openTripIds = get(state.openTripIds);
    return sortByRelevance(get(state.tripIndex), today)
      .filter(
        ({ trip }, position) =>
          openTripIds.includes(trip.id) ||
          (position < MAX_BACKGROUND_SOCKETS && isUpcoming(trip, today)),
      )
      .map(({ trip }) => trip.id);
  });

  function closeAllExcept(tripIds: readonly string[]): void {
    for (const [tripId, subscription] of subscriptions) {
      if (tripIds.includes(tripId)) continue;
      subscriptions.delete(tripId);
      subscription.close();
    }
  }

  function reconcileSockets(): void {
    const tripIds = signal.aborted ? [] : store.get(liveTripIdsAtom);
    closeAllExcept(tripIds);
    for (const tripId of tripIds.filter(id => !subscriptions.has(id))) {
      subscriptions.set(tripId, subscribeToTrip(context, parts, tripId));
    }
  }

  signal.addEventListener("abort", store.sub(liveTripIdsAtom, reconcileSockets));
  signal.addEventListener("abort", reconcileSockets);

  return {
    findReady(tripId) {
      const socket = subscriptions.get(tripId)?.getSocket();
      return socket?.isReady() ? socket : undefined;
    },
    replaceAll() {
      closeAllExcept([]);
      reconcileSockets();
    },
  };
}

import { getLocalDate, isUpcoming } from "@trailmuster/contract/dates";
import { SOCKET_CLOSE_CODES } from "@trailmuster/contract/socket";
import { atom } from "jotai/vanilla";
import type { Connection } from "../connection";
import type { SyncContext } from "../context";
import { type SocketSubscription, subscribeToSocket } from "../socketSubscription";
import type { CatchUp } from "./catchUp";
import type { ReadMarks } from "./readMarks";
import { sortByRelevance } from "./tripIndex";
import type { TripSocket } from "./tripSocket";

/** The soonest trips have a socket without being open, for their unread counts. The rest poll. */
const MAX_BACKGROUND_SOCKETS = 5;

/** Keeps a socket connected for the account, each open trip and the soonest trips, while online. */
export interface SocketPool {
  findReady(tripId: string): TripSocket | undefined;
  /** After the app was suspended, a socket can be dead without having closed. */
  replaceAll(): void;
}

interface SocketPoolParts {
  connection: Connection;
  catchUp: CatchUp;
  readMarks: ReadMarks;
}

function subscribeToTrip(
  context: SyncContext,
  { connection, catchUp }: SocketPoolParts,
  tripId: string,
): SocketSubscription {
  return subscribeToSocket(
    context,
    { tripId, skipBursts: "true" },
    {
      onReady: stamp => catchUp.runIfBehind(tripId, stamp),
      onEvent: event => catchUp.receiveEvent(tripId, event),
      onSkipped: stamp => catchUp.expectStamp(tripId, stamp),
      onLost(closeCode) {
        if (closeCode === SOCKET_CLOSE_CODES.noAccess) catchUp.run(tripId);
        else connection.check();
      },
    },
  );
}

function subscribeToAccount(
  context: SyncContext,
  { connection, readMarks }: SocketPoolParts,
): SocketSubscription {
  let hasMissedFrames = false;
  const recordChange = (): void =>
    context.store.set(context.state.accountChangeCount, count => count + 1);
  return subscribeToSocket(
    context,
    { scope: "account" },
    {
      onReady() {
        if (hasMissedFrames) recordChange();
      },
      onAccountChange: recordChange,
      onReadMark: readMarks.receiveMark,
      onLost() {
        hasMissedFrames = true;
        connection.check();
      },
    },
  );
}

export function createSocketPool(context: SyncContext, parts: SocketPoolParts): SocketPool {
  const { store, state, clock, signal } = context;
  const subscriptions = new Map<string, SocketSubscription>();
  let accountSubscription: SocketSubscription | undefined;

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

  function closeAll(): void {
    closeAllExcept([]);
    accountSubscription?.close();
    accountSubscription = undefined;
  }

  function reconcileSockets(): void {
    if (signal.aborted || store.get(state.connection) !== "online") {
      closeAll();
      return;
    }
    const tripIds = store.get(liveTripIdsAtom);
    closeAllExcept(tripIds);
    for (const tripId of tripIds.filter(id => !subscriptions.has(id))) {
      subscriptions.set(tripId, subscribeToTrip(context, parts, tripId));
    }
    accountSubscription ??= subscribeToAccount(context, parts);
  }

  signal.addEventListener("abort", store.sub(liveTripIdsAtom, reconcileSockets));
  signal.addEventListener("abort", reconcileSockets);

  return {
    findReady(tripId) {
      const socket = subscriptions.get(tripId)?.getSocket();
      return socket?.isReady() ? socket : undefined;
    },
    replaceAll() {
      closeAll();
      reconcileSockets();
    },
  };
}

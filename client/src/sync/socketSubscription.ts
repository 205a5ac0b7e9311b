import { SOCKET_CLOSE_CODES, type SocketScope } from "@trailmuster/contract/socket";
import type { SyncContext } from "./context";
import { getBackoffMs } from "./task";
import { connectTripSocket, type TripSocket, type TripSocketListener } from "./trips/tripSocket";

export interface SocketSubscription {
  getSocket(): TripSocket;
  close(): void;
}

/** Connects, and reconnects with backoff, until closed. */
export function subscribeToSocket(
  context: SyncContext,
  scope: SocketScope,
  listener: TripSocketListener,
): SocketSubscription {
  let failureCount = 0;
  let cancelReconnect: (() => void) | undefined;
  let socket = connectSocket();

  function connectSocket(): TripSocket {
    return connectTripSocket(context, scope, {
      ...listener,
      onReady(stamp) {
        failureCount = 0;
        listener.onReady(stamp);
      },
      onLost(closeCode) {
        failureCount += 1;
        const delayMs = getBackoffMs(failureCount, context.getRandom());
        cancelReconnect = context.clock.setTimer(() => {
          socket = connectSocket();
        }, delayMs);
        if (closeCode === SOCKET_CLOSE_CODES.signedOut) context.onSignedOut();
        else listener.onLost(closeCode);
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

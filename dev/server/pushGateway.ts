import { randomUUID } from "node:crypto";
import type { PushGateway } from "@trailmuster/server/gateways/pushGateway";

export interface Push {
  id: string;
  userId: string;
  title: string;
  body: string;
  path?: string;
  isCollected: boolean;
}

export interface LocalPushGateway extends PushGateway {
  /** Oldest first. */
  pushes: Push[];
  /** Returns the user's pushes that no device has collected yet. */
  collect(userId: string): Push[];
}

/** The server's half. It holds each push until the app's half collects it from the dev page. */
export function createLocalPushGateway(): LocalPushGateway {
  const pushes: Push[] = [];
  return {
    pushes,
    async send(userId, title, body, path) {
      pushes.push({ id: randomUUID(), userId, title, body, path, isCollected: false });
      console.log(`Push: ${title}`);
    },
    collect(userId) {
      const waitingPushes = pushes.filter(push => push.userId === userId && !push.isCollected);
      for (const push of waitingPushes) push.isCollected = true;
      return waitingPushes;
    },
  };
}

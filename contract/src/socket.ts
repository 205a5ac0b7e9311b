import * as z from "zod";
import { tripEventSchema } from "./events";
import { newMessageSchema } from "./messages";
import { idSchema, stampSchema } from "./primitives";
import { readMarkSchema } from "./readMarks";

/** A client that cannot set headers offers the subprotocols `bearer, <token>`. */
export const BEARER_SUBPROTOCOL = "bearer";

/** The query of `/ws`: one trip's events, or notices that the caller's account has changed. */
export const socketScopeSchema = z.union([
  z.object({ tripId: idSchema, skipBursts: z.string().optional() }),
  z.object({ scope: z.literal("account") }),
]);
export type SocketScope = z.infer<typeof socketScopeSchema>;

/** With `noAccess`, the close reason is a `TripAccessCode`. */
export const SOCKET_CLOSE_CODES = {
  shuttingDown: 1001,
  tryAgainLater: 1013,
  signedOut: 4401,
  noAccess: 4404,
  tooManySockets: 4429,
} as const;

export const clientFrameSchema = z.discriminatedUnion(
  "type",
  [
    newMessageSchema.extend({ type: z.literal("message.send"), id: idSchema }),
    z.object({ type: z.literal("ping") }),
  ],
  "That frame couldn't be read.",
);
export type ClientFrame = z.infer<typeof clientFrameSchema>;

const controlFrameSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("ready"), stamp: stampSchema }),
  z.object({ type: z.literal("ack"), id: z.string(), stamp: stampSchema }),
  z.object({
    type: z.literal("error"),
    id: z.string().optional(),
    status: z.int(),
    code: z.string(),
    message: z.string(),
  }),
  z.object({ type: z.literal("skipped"), stamp: stampSchema }),
  z.object({ type: z.literal("pong") }),
  z.object({ type: z.literal("account.changed") }),
  z.object({ type: z.literal("readMark.changed"), tripId: z.string(), readMark: readMarkSchema }),
]);

export const serverFrameSchema = z.union([tripEventSchema, controlFrameSchema]);
export type ServerFrame = z.infer<typeof serverFrameSchema>;

import { createInvalidInputError } from "@trailmuster/contract/errors";
import { clientFrameSchema, type ServerFrame } from "@trailmuster/contract/socket";
import * as z from "zod";
import { sendMessage } from "../chat/service";
import type { Caller } from "../core/caller";
import type { AppContext } from "../core/context";
import { parseInput, toApiError } from "../core/errors";
import { consumeUserRequest } from "../core/rateLimit";

const frameIdSchema = z.object({ id: z.string() });

/** Returns undefined for malformed JSON, which the frame's schema then rejects. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Returns the reply to one client frame. It never rejects: a failure becomes an error frame. */
export async function handleFrame(
  context: AppContext,
  caller: Caller,
  tripId: string | null,
  text: string,
): Promise<ServerFrame> {
  const json = parseJson(text);
  try {
    await consumeUserRequest(context, caller.userId);
    const frame = parseInput(clientFrameSchema, json);
    if (frame.type === "ping") return { type: "pong" };
    if (tripId === null) throw createInvalidInputError("Send messages on the trip's own socket.");
    const { stamp } = await sendMessage(context, caller, tripId, frame);
    return { type: "ack", id: frame.id, stamp };
  } catch (error) {
    const { status, code, message } = toApiError(error, context.logger);
    return { type: "error", id: frameIdSchema.safeParse(json).data?.id, status, code, message };
  }
}

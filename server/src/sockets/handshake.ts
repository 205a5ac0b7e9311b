import type { IncomingMessage } from "node:http";
import { createTripAccessError } from "@trailmuster/contract/errors";
import { BEARER_SUBPROTOCOL, socketScopeSchema } from "@trailmuster/contract/socket";
import { getBearerToken } from "../auth/authenticate";
import { authenticateToken } from "../auth/sessions";
import type { Caller } from "../core/caller";
import type { AppContext } from "../core/context";
import { consumeUserRequest } from "../core/rateLimit";

/** By default `ws` echoes the first subprotocol offered, which could be the token. */
export function selectSubprotocol(protocols: Set<string>): string | false {
  return protocols.has(BEARER_SUBPROTOCOL) && BEARER_SUBPROTOCOL;
}

function getSubprotocolToken({ headers }: IncomingMessage): string | undefined {
  const [protocol, token] = headers["sec-websocket-protocol"]?.split(",") ?? [];
  return protocol?.trim() === BEARER_SUBPROTOCOL ? token?.trim() : undefined;
}

export async function authenticateHandshake(
  context: AppContext,
  request: IncomingMessage,
): Promise<{ caller: Caller; tripId: string | null; skipsBursts: boolean }> {
  const token = getBearerToken(request) ?? getSubprotocolToken(request);
  const caller = await authenticateToken(context, token);
  await consumeUserRequest(context, caller.userId);
  const { searchParams } = new URL(request.url ?? "", context.settings.PUBLIC_URL);
  const { data: scope } = socketScopeSchema.safeParse(Object.fromEntries(searchParams));
  if (!scope) throw createTripAccessError("not_a_member");
  const tripId = "tripId" in scope ? scope.tripId : null;
  return { caller, tripId, skipsBursts: "tripId" in scope && scope.skipBursts === "true" };
}

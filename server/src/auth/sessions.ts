import { randomBytes } from "node:crypto";
import { DAY_MS, HOUR_MS } from "@trailmuster/contract/durations";
import { createSignedOutError } from "@trailmuster/contract/errors";
import type { Caller } from "../core/caller";
import type { AppContext } from "../core/context";
import { hashText } from "../core/hash";
import { toInstant } from "../database/columns";
import type { Executor } from "../database/connection";
import {
  deleteSessionsUsedBefore,
  findSession,
  insertSession,
  updateLastUsedAt,
} from "./sessionRepository";

const SESSION_IDLE_TIMEOUT_MS = 180 * DAY_MS;
// Avoids a write on every request.
const LAST_USE_RESOLUTION_MS = HOUR_MS;

/** Returns the new session's token: unpadded base64url, so it is also a valid subprotocol name. */
export async function createSession(
  { db, clock }: { db: Executor; clock: AppContext["clock"] },
  userId: string,
): Promise<string> {
  const token = randomBytes(32).toString("base64url");
  await insertSession(db, {
    tokenHash: hashText(token),
    userId,
    lastUsedAt: toInstant(clock.now()),
  });
  return token;
}

export async function authenticateToken(
  context: AppContext,
  token: string | undefined,
): Promise<Caller> {
  if (!token) throw createSignedOutError();
  const session = await findSession(context.db, hashText(token));
  if (!session) throw createSignedOutError();
  const nowMs = context.clock.now();
  const idleMs = nowMs - Date.parse(session.lastUsedAt);
  if (idleMs > SESSION_IDLE_TIMEOUT_MS) throw createSignedOutError();
  if (idleMs > LAST_USE_RESOLUTION_MS)
    await updateLastUsedAt(context.db, session.tokenHash, toInstant(nowMs));
  return { userId: session.userId, tokenHash: session.tokenHash };
}

export function deleteExpiredSessions({ db, clock }: AppContext): Promise<void> {
  return deleteSessionsUsedBefore(db, toInstant(clock.now() - SESSION_IDLE_TIMEOUT_MS));
}

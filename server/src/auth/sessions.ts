import { randomBytes } from "node:crypto";
import type { SessionStatus } from "@trailmuster/contract/auth";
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
  findTokenHashes,
  hasDeletedSession,
  insertDeletedSessions,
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
  if (!session || session.suspendedAt) throw createSignedOutError();
  const nowMs = context.clock.now();
  const idleMs = nowMs - Date.parse(session.lastUsedAt);
  if (idleMs > SESSION_IDLE_TIMEOUT_MS) throw createSignedOutError();
  if (idleMs > LAST_USE_RESOLUTION_MS)
    await updateLastUsedAt(context.db, session.tokenHash, toInstant(nowMs));
  return { userId: session.userId, tokenHash: session.tokenHash };
}

export async function getSessionStatus(
  { db, clock }: AppContext,
  token: string,
): Promise<SessionStatus> {
  const tokenHash = hashText(token);
  const session = await findSession(db, tokenHash);
  if (!session)
    return (await hasDeletedSession(db, hashText(tokenHash))) ? "accountDeleted" : "ended";
  if (session.suspendedAt) return "accountSuspended";
  const idleMs = clock.now() - Date.parse(session.lastUsedAt);
  return idleMs > SESSION_IDLE_TIMEOUT_MS ? "ended" : "active";
}

/** Call it before the account's deletion removes its sessions. */
export async function recordDeletedSessions(
  { db, clock }: { db: Executor; clock: AppContext["clock"] },
  userId: string,
): Promise<void> {
  const tokenHashes = await findTokenHashes(db, userId);
  await insertDeletedSessions(db, tokenHashes.map(hashText), toInstant(clock.now()));
}

export function deleteExpiredSessions({ db, clock }: AppContext): Promise<void> {
  return deleteSessionsUsedBefore(db, toInstant(clock.now() - SESSION_IDLE_TIMEOUT_MS));
}

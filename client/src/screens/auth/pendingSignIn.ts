import { SIGN_IN_CODE_VALIDITY_MINUTES } from "@trailmuster/contract/auth";
import { MINUTE_MS } from "@trailmuster/contract/durations";
import * as z from "zod";
import { deviceStorage } from "@/services/device/storage";
import { decodeValue, encodeValue } from "@/sync/storage/format";
import { PENDING_SIGN_IN_KEY } from "@/sync/storage/sessionStorage";

const pendingSignInSchema = z.object({
  email: z.string(),
  /** The page to open afterwards. */
  path: z.string().optional(),
  sentAtMs: z.number(),
  /** Sent with every attempt, so that the right code still works after its reply was lost. */
  idempotencyKey: z.string(),
});
/** A code that was mailed. It is stored, because fetching it can reload the page or kill the app. */
export type PendingSignIn = z.infer<typeof pendingSignInSchema>;

/** Never rejects: without storage, signing in works but does not survive a restart. */
export async function savePendingSignIn(pending: PendingSignIn | null): Promise<void> {
  await Promise.allSettled([
    pending
      ? deviceStorage.setItem(PENDING_SIGN_IN_KEY, encodeValue(pending))
      : deviceStorage.removeItem(PENDING_SIGN_IN_KEY),
  ]);
}

/** Resolves to null once the code has expired. */
export async function loadPendingSignIn(): Promise<PendingSignIn | null> {
  const text = await deviceStorage.getItem(PENDING_SIGN_IN_KEY).catch(() => null);
  const pending = decodeValue(text ?? "", pendingSignInSchema);
  if (!pending) return null;
  if (Date.now() < pending.sentAtMs + SIGN_IN_CODE_VALIDITY_MINUTES * MINUTE_MS) return pending;
  await savePendingSignIn(null);
  return null;
}

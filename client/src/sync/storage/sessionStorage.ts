import type { Session } from "@trailmuster/contract/auth";
import { type Profile, profileSchema } from "@trailmuster/contract/profiles";
import type { KeyValueStorage, TokenStore } from "@/core/device";
import { decodeValue, encodeValue, KEYS } from "./format";
import { clearOtherUsersCaches, getUserPrefix } from "./userStorage";

/**
 * Holds the signed-in user's id. It is also the install marker: the iOS keychain outlives an
 * uninstall and this value does not.
 */
export const ACCOUNT_KEY = "account";
/** Holds Sign In's code step. */
export const PENDING_SIGN_IN_KEY = "pendingSignIn";

interface SessionStores {
  storage: KeyValueStorage;
  tokenStore: TokenStore;
}

/** Replaces a damaged profile until the next fetch, so that the saved trips still open offline. */
function buildFallbackProfile(userId: string): Profile {
  return {
    id: userId,
    authSubject: "",
    email: "",
    displayName: "You",
    avatarUrl: null,
    pushInstallationId: null,
    hasPassword: false,
    hasAcceptedTerms: true,
    emailAlerts: true,
    emailTripNews: true,
    notificationLevels: {},
    unitSystem: "us",
    blockedUsers: [],
    createdAt: "",
  };
}

export async function readSession({ storage, tokenStore }: SessionStores): Promise<Session | null> {
  const [userId, token] = await Promise.all([storage.getItem(ACCOUNT_KEY), tokenStore.read()]);
  if (token === null) return null;
  if (userId === null) {
    await tokenStore.clear();
    return null;
  }
  const text = await storage.getItem(getUserPrefix(userId) + KEYS.profile);
  return { token, profile: decodeValue(text ?? "", profileSchema) ?? buildFallbackProfile(userId) };
}

export async function writeSession(
  { storage, tokenStore }: SessionStores,
  { token, profile }: Session,
): Promise<void> {
  await storage.removeItem(PENDING_SIGN_IN_KEY);
  await clearOtherUsersCaches(storage, profile.id);
  await storage.setItem(getUserPrefix(profile.id) + KEYS.profile, encodeValue(profile));
  // The marker is absent while the token changes, so a kill cannot pair it with another user.
  await storage.removeItem(ACCOUNT_KEY);
  await tokenStore.write(token);
  await storage.setItem(ACCOUNT_KEY, profile.id);
}

export async function removeSession({ storage, tokenStore }: SessionStores): Promise<void> {
  await storage.removeItem(ACCOUNT_KEY);
  await tokenStore.clear();
}

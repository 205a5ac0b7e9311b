import { type Profile, profileSchema } from "@trailmuster/contract/profiles";
import type { ApiClient } from "@/services/api";
import { fetchProfile } from "@/services/session";
import type { SyncContext } from "./context";
import { shareValue } from "./optimistic/sharing";
import { writeCache } from "./storage/budget";
import { KEYS } from "./storage/format";

function setProfile({ store, state }: SyncContext, profile: Profile): void {
  store.set(state.profile, previous => shareValue(profile, previous));
}

export async function loadProfile(context: SyncContext): Promise<void> {
  const profile = await context.storage.read(KEYS.profile, profileSchema);
  if (profile) setProfile(context, profile);
}

export function saveProfile(context: SyncContext, profile: Profile): Promise<void> {
  setProfile(context, profile);
  return writeCache(context, KEYS.profile, profile);
}

export async function refreshProfile(context: SyncContext, api: ApiClient): Promise<void> {
  const initial = context.store.get(context.state.profile);
  const profile = await fetchProfile(api);
  // An edit that was saved during the request is newer than the response.
  if (context.store.get(context.state.profile) === initial) await saveProfile(context, profile);
}

import type { Profile } from "@trailmuster/contract/profiles";
import type { Atom } from "jotai/vanilla";
import { getDefinition } from "../changes";
import type { Submission } from "../outbox/submission";
import type { SyncState } from "../state";
import { createSharedAtom } from "./sharing";

export function applyPreferences(profile: Profile, { change, state }: Submission): Profile {
  if (state.status === "refused") return profile;
  return getDefinition(change).applyToProfile?.(profile, change) ?? profile;
}

export function createProfileAtom(state: SyncState): Atom<Profile> {
  return createSharedAtom(get => get(state.outbox).reduce(applyPreferences, get(state.profile)));
}

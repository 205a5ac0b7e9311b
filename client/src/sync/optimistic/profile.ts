import type { Profile } from "@trailmuster/contract/profiles";
import type { Atom } from "jotai/vanilla";
import type { Submission } from "../outbox/submission";
import type { SyncState } from "../state";
import { createSharedAtom } from "./sharing";

function applyPreferences(profile: Profile, { change, state }: Submission): Profile {
  const isDisplayed = change.type === "preferences.edit" && state.status !== "refused";
  return isDisplayed ? { ...profile, ...change.patch } : profile;
}

export function createProfileAtom(state: SyncState): Atom<Profile> {
  return createSharedAtom(get => get(state.outbox).reduce(applyPreferences, get(state.profile)));
}

import { type Profile, profileSchema } from "@trailmuster/contract/profiles";
import { fetchProfile } from "@/services/api/account";
import type { Connection } from "./connection";
import type { SyncContext } from "./context";
import { PROFILE_QUEUE_ID } from "./kinds/preferences";
import { applyPreferences } from "./optimistic/profile";
import { shareValue } from "./optimistic/sharing";
import type { OutboxStore } from "./outbox/outboxStore";
import { listAcceptedSubmissionIds, type Submission } from "./outbox/submission";
import { writeCache } from "./storage/budget";
import { KEYS } from "./storage/format";
import { createTask } from "./task";

/** The confirmed profile, in memory and in storage. */
export interface ProfileSync {
  /** Reads the profile after another browser tab has changed it. */
  load(): Promise<void>;
  /** Resolves to whether it was stored. */
  save(profile: Profile): Promise<boolean>;
  refresh(): Promise<boolean>;
  /** Saves what a trip's accepted changes did to the profile, which no trip event reports. */
  confirmTripChanges(accepted: readonly Submission[]): Promise<void>;
}

interface ProfileParts {
  connection: Connection;
  outbox: OutboxStore;
}

export function createProfileSync(context: SyncContext, parts: ProfileParts): ProfileSync {
  const { store, state, storage } = context;
  const { connection, outbox } = parts;

  function setProfile(profile: Profile): void {
    store.set(state.profile, previous => shareValue(profile, previous));
  }

  function saveProfile(profile: Profile): Promise<boolean> {
    setProfile(profile);
    return writeCache(context, KEYS.profile, profile);
  }

  async function refreshProfile(): Promise<void> {
    const includedIds = listAcceptedSubmissionIds(store.get(state.outbox), PROFILE_QUEUE_ID);
    const initial = store.get(state.profile);
    const profile = await fetchProfile(connection.api);
    // An edit that was saved during the request may be newer than the response.
    if (store.get(state.profile) !== initial) return refreshProfile();
    const isSaved = await saveProfile(profile);
    if (isSaved) await outbox.remove(submission => includedIds.includes(submission.id));
  }

  const refreshTask = createTask(context, refreshProfile);

  return {
    save: saveProfile,
    refresh: refreshTask.run,
    async confirmTripChanges(accepted) {
      const confirmed = store.get(state.profile);
      const profile = accepted.reduce(applyPreferences, confirmed);
      if (profile === confirmed) return;
      await saveProfile(profile);
      // The request may have been a repeat, which changes nothing.
      refreshTask.run();
    },
    async load() {
      const profile = await storage.read(KEYS.profile, profileSchema);
      if (profile) setProfile(profile);
    },
  };
}

import type { Profile } from "@trailmuster/contract/profiles";
import { useProfile } from "@/hooks/useSession";
import { useOutbox, useSync } from "@/hooks/useSync";
import { PROFILE_QUEUE_ID, type Preferences } from "@/sync/kinds/preferences";
import { listSubjectIds } from "@/sync/outbox/submission";

interface Preference<Value> {
  value: Value;
  isPending: boolean;
  setValue(value: Value): void;
}

export function usePreference<Name extends keyof Preferences>(
  name: Name,
): Preference<Profile[Name]> {
  const profile = useProfile();
  const { submit } = useSync();
  const { waiting } = useOutbox();
  return {
    value: profile[name],
    isPending: listSubjectIds(waiting, PROFILE_QUEUE_ID).includes(name),
    setValue: value => submit({ type: "preferences.edit", patch: { [name]: value } }),
  };
}

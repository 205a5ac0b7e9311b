import type { Profile } from "@trailmuster/contract/profiles";
import { getErrorMessage } from "@/core/errorMessage";
import { useProfileMutation } from "@/hooks/useProfileMutation";
import { useProfile } from "@/hooks/useSession";
import { useToast } from "@/hooks/useToast";
import { editProfile } from "@/services/account";

/** Shows a new value at once, and restores the saved one if the request fails. */
export function usePreference<Name extends "emailAlerts" | "unitSystem">(
  name: Name,
): [Profile[Name], (value: Profile[Name]) => void] {
  const savedValue = useProfile()[name];
  const showToast = useToast();
  const save = useProfileMutation((api, value: Profile[Name]) =>
    editProfile(api, { [name]: value }),
  );
  const onError = (error: Error): void =>
    showToast({ message: `That setting wasn't saved. ${getErrorMessage(error)}` });
  return [save.isPending ? save.variables : savedValue, value => save.mutate(value, { onError })];
}

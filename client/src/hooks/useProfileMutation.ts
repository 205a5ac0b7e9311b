import { type UseMutationResult, useMutation } from "@tanstack/react-query";
import type { Profile } from "@trailmuster/contract/profiles";
import type { ApiClient } from "@/services/api/client";
import { useApi } from "./useApi";
import { useSync } from "./useSync";

/** A mutation whose request answers with the profile, which then replaces the saved one. */
export function useProfileMutation<Variables>(
  sendRequest: (api: ApiClient, variables: Variables) => Promise<Profile>,
): UseMutationResult<Profile, Error, Variables> {
  const api = useApi();
  const { saveProfile } = useSync();
  return useMutation({
    // One scope runs the mutations in order, so that an older answer cannot replace a newer one.
    scope: { id: "profile" },
    mutationFn: variables => sendRequest(api, variables),
    onSuccess: profile => saveProfile(profile),
  });
}

import { type UseMutationResult, useMutation } from "@tanstack/react-query";
import type { MessageReport } from "@trailmuster/contract/moderation";
import type { Profile } from "@trailmuster/contract/profiles";
import { blockUser, reportMessage } from "@/services/moderation";
import { useApi } from "./useApi";
import { useProfileMutation } from "./useProfileMutation";

export function useReportMessage(): UseMutationResult<void, Error, MessageReport> {
  const api = useApi();
  return useMutation({ mutationFn: report => reportMessage(api, report) });
}

export function useBlockUser(): UseMutationResult<Profile, Error, string> {
  return useProfileMutation(blockUser);
}

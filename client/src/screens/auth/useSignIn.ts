import { type UseMutationResult, useMutation } from "@tanstack/react-query";
import type { Credentials } from "@trailmuster/contract/auth";
import { useApi } from "@/hooks/useApi";
import { useSessionActions } from "@/hooks/useSession";
import { verifyCredentials } from "@/services/api/auth";

export function useSignIn(): UseMutationResult<void, Error, Credentials> {
  const api = useApi();
  const { signIn } = useSessionActions();
  return useMutation({
    mutationFn: async credentials => signIn(await verifyCredentials(api, credentials)),
  });
}

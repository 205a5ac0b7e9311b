import { type UseMutationResult, useMutation } from "@tanstack/react-query";
import type { Credentials } from "@trailmuster/contract/auth";
import { useSetAtom } from "jotai";
import { useApi } from "@/hooks/useApi";
import { useSessionActions } from "@/hooks/useSession";
import { verifyCredentials } from "@/services/api/auth";
import { getInitialURL } from "@/services/device/initialUrl";
import { answerSourceUrlAtom } from "../groupLink/answerSource";

/** A code or link that was redeemed with `idempotencyKey` works again with the same key. */
export function useSignIn(idempotencyKey?: string): UseMutationResult<void, Error, Credentials> {
  const api = useApi();
  const { signIn } = useSessionActions();
  const setAnswerSourceUrl = useSetAtom(answerSourceUrlAtom);
  return useMutation({
    async mutationFn(credentials) {
      const body = { ...credentials, hasAcceptedTerms: true } as const;
      setAnswerSourceUrl(getInitialURL() ?? "");
      await signIn(await verifyCredentials(api, body, idempotencyKey));
    },
  });
}

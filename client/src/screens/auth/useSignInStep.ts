import type { CodeRequest } from "@trailmuster/contract/auth";
import { findAppPath } from "@trailmuster/contract/signInLinks";
import { randomUUID } from "expo-crypto";
import { useEffect, useState } from "react";
import { getInitialURL, setInitialPath } from "@/services/device/initialUrl";
import { loadPendingSignIn, type PendingSignIn, savePendingSignIn } from "./pendingSignIn";

export type SignInStep =
  { name: "email" | "password"; email: string } | ({ name: "code" } & PendingSignIn);

/** Returns the page that the app was asked to open, such as an invite. */
export function getPendingPath(): string | undefined {
  return findAppPath(getInitialURL() ?? "");
}

export function createCodeStep({ email, path }: CodeRequest): SignInStep {
  return { name: "code", email, path, sentAtMs: Date.now(), idempotencyKey: randomUUID() };
}

/** The step is undefined while storage is read. The code step survives a restart. */
export function useSignInStep(): [SignInStep | undefined, (step: SignInStep) => void] {
  const [step, setStep] = useState<SignInStep>();

  useEffect(() => {
    loadPendingSignIn().then(pending => {
      if (pending?.path && !getPendingPath()) setInitialPath(pending.path);
      setStep(pending ? { ...pending, name: "code" } : { name: "email", email: "" });
    });
  }, []);

  function changeStep(nextStep: SignInStep): void {
    setStep(nextStep);
    savePendingSignIn(nextStep.name === "code" ? nextStep : null);
  }

  return [step, changeStep];
}

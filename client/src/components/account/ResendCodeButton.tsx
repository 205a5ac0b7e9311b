import { useMutation } from "@tanstack/react-query";
import { CODE_RESEND_INTERVAL_MS, type CodeRequest } from "@trailmuster/contract/auth";
import { SECOND_MS } from "@trailmuster/contract/durations";
import { type ReactNode, useEffect, useState } from "react";
import { getErrorMessage } from "@/core/errorMessage";
import { useApi } from "@/hooks/useApi";
import { useToast } from "@/hooks/useToast";
import { requestCode } from "@/services/api/auth";
import { Button } from "../controls/Button";

// Derived from the clock, because timers pause while the user is in their mail app.
function getRemainingSeconds(sentAtMs: number): number {
  return Math.max(0, Math.ceil((sentAtMs + CODE_RESEND_INTERVAL_MS - Date.now()) / SECOND_MS));
}

interface ResendCodeButtonProps {
  request: CodeRequest;
  /** When the latest code was sent. */
  sentAtMs: number;
  onResent(): void;
}

/** It is disabled while the server would mail nothing. */
export function ResendCodeButton({
  request,
  sentAtMs,
  onResent,
}: ResendCodeButtonProps): ReactNode {
  const api = useApi();
  const showToast = useToast();
  const [remainingSeconds, setRemainingSeconds] = useState(() => getRemainingSeconds(sentAtMs));
  useEffect(() => {
    const updateCountdown = (): void => setRemainingSeconds(getRemainingSeconds(sentAtMs));
    updateCountdown();
    const timer = setInterval(updateCountdown, SECOND_MS);
    return () => clearInterval(timer);
  }, [sentAtMs]);
  const resend = useMutation({
    mutationFn: () => requestCode(api, request),
    onSuccess() {
      onResent();
      showToast({ message: "We sent a new code." });
    },
    onError: error => showToast({ message: getErrorMessage(error) }),
  });
  return (
    <Button
      variant="text"
      label={remainingSeconds > 0 ? `Send a new code in ${remainingSeconds} s` : "Send a new code"}
      disabled={remainingSeconds > 0}
      loading={resend.isPending}
      onPress={resend.mutate}
    />
  );
}

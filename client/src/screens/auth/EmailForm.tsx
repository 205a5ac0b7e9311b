import { useMutation } from "@tanstack/react-query";
import { type CodeRequest, codeRequestSchema } from "@trailmuster/contract/auth";
import type { ReactNode } from "react";
import { Button } from "@/components/controls/Button";
import { TextField } from "@/components/forms/TextField";
import { getErrorMessage } from "@/core/errorMessage";
import { EMAIL_INPUT_PROPS } from "@/core/inputProps";
import { useApi } from "@/hooks/useApi";
import { requestCode } from "@/services/api/auth";
import { useField } from "./useField";
import { getPendingPath } from "./useSignInStep";

interface EmailFormProps {
  defaultEmail: string;
  onCodeSent(request: CodeRequest): void;
  onUsePassword(email: string): void;
}

export function EmailForm({ defaultEmail, onCodeSent, onUsePassword }: EmailFormProps): ReactNode {
  const api = useApi();
  const email = useField(codeRequestSchema.shape.email, defaultEmail);
  const request = useMutation({ mutationFn: (body: CodeRequest) => requestCode(api, body) });

  function submitForm(): void {
    email.showError();
    if (!email.value || request.isPending) return;
    const body = { email: email.value, path: getPendingPath() };
    request.mutate(body, { onSuccess: () => onCodeSent(body) });
  }

  return (
    <>
      <TextField
        {...EMAIL_INPUT_PROPS}
        {...email.inputProps}
        label="E-mail"
        enterKeyHint="send"
        submitBehavior="submit"
        onSubmitEditing={submitForm}
        error={email.error ?? (request.error ? getErrorMessage(request.error) : undefined)}
      />
      <Button label="Send me a code" loading={request.isPending} onPress={submitForm} />
      <Button variant="text" label="Use a password" onPress={() => onUsePassword(email.text)} />
    </>
  );
}

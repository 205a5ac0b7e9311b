import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { type CodeRequest, codeRequestSchema } from "@trailmuster/contract/auth";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { Button } from "@/components/controls/Button";
import { FormTextField } from "@/components/forms/FormTextField";
import { getErrorMessage } from "@/core/errorMessage";
import { EMAIL_INPUT_PROPS } from "@/core/inputProps";
import { useApi } from "@/hooks/useApi";
import { requestCode } from "@/services/api/auth";
import { getPendingPath } from "./useSignInStep";

interface EmailFormProps {
  defaultEmail: string;
  onCodeSent(request: CodeRequest): void;
  onUsePassword(email: string): void;
}

export function EmailForm({ defaultEmail, onCodeSent, onUsePassword }: EmailFormProps): ReactNode {
  const api = useApi();
  const { control, handleSubmit, getValues } = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email: defaultEmail },
  });
  const request = useMutation({ mutationFn: (body: CodeRequest) => requestCode(api, body) });
  const submitForm = handleSubmit(({ email }) => {
    const body = { email, path: getPendingPath() };
    if (!request.isPending) request.mutate(body, { onSuccess: () => onCodeSent(body) });
  });
  return (
    <>
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        label="E-mail"
        enterKeyHint="send"
        submitBehavior="submit"
        onSubmitEditing={() => submitForm()}
        error={request.error ? getErrorMessage(request.error) : undefined}
      />
      <Button label="Send me a code" loading={request.isPending} onPress={submitForm} />
      <Button
        variant="text"
        label="Use a password"
        onPress={() => onUsePassword(getValues("email"))}
      />
    </>
  );
}

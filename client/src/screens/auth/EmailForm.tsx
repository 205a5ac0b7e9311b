import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { codeRequestSchema } from "@trailmuster/contract/auth";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { Button } from "@/components/controls/Button";
import { FormTextField } from "@/components/forms/FormTextField";
import { getErrorMessage } from "@/core/errorMessage";
import { EMAIL_INPUT_PROPS } from "@/core/inputProps";
import { useApi } from "@/hooks/useApi";
import { requestCode } from "@/services/api/auth";

interface EmailFormProps {
  defaultEmail: string;
  onCodeSent(email: string): void;
  onUsePassword(email: string): void;
}

export function EmailForm({ defaultEmail, onCodeSent, onUsePassword }: EmailFormProps): ReactNode {
  const api = useApi();
  const { control, handleSubmit, getValues } = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email: defaultEmail },
  });
  const request = useMutation({ mutationFn: (email: string) => requestCode(api, email) });
  const submitForm = handleSubmit(({ email }) => {
    if (!request.isPending) request.mutate(email, { onSuccess: () => onCodeSent(email) });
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

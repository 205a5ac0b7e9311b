import { codeRequestSchema, passwordSchema } from "@trailmuster/contract/auth";
import type { ReactNode } from "react";
import { Button } from "@/components/controls/Button";
import { TextField } from "@/components/forms/TextField";
import { getErrorMessage } from "@/core/errorMessage";
import { EMAIL_INPUT_PROPS, PASSWORD_INPUT_PROPS } from "@/core/inputProps";
import { useField } from "./useField";
import { useSignIn } from "./useSignIn";

interface PasswordFormProps {
  defaultEmail: string;
  onUseCode(email: string): void;
}

export function PasswordForm({ defaultEmail, onUseCode }: PasswordFormProps): ReactNode {
  const signIn = useSignIn();
  const email = useField(codeRequestSchema.shape.email, defaultEmail);
  const password = useField(passwordSchema);

  function submitForm(): void {
    // The last invalid one keeps the focus.
    password.showError();
    email.showError();
    if (!email.value || !password.value || signIn.isPending) return;
    signIn.mutate({ email: email.value, password: password.value });
  }

  return (
    <>
      <TextField
        {...EMAIL_INPUT_PROPS}
        {...email.inputProps}
        label="E-mail"
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={password.focus}
        error={email.error}
      />
      <TextField
        {...PASSWORD_INPUT_PROPS}
        {...password.inputProps}
        label="Password"
        hint="New here, or forgot it? Use a code, then set a password in Settings."
        enterKeyHint="go"
        onSubmitEditing={submitForm}
        error={password.error ?? (signIn.error ? getErrorMessage(signIn.error) : undefined)}
      />
      <Button label="Sign in" loading={signIn.isPending} onPress={submitForm} />
      <Button variant="text" label="Use a code" onPress={() => onUseCode(email.text)} />
    </>
  );
}

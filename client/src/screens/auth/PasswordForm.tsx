import { zodResolver } from "@hookform/resolvers/zod";
import { codeRequestSchema, passwordSchema } from "@trailmuster/contract/auth";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { Button } from "@/components/controls/Button";
import { FormTextField } from "@/components/forms/FormTextField";
import { getErrorMessage } from "@/core/errorMessage";
import { EMAIL_INPUT_PROPS, PASSWORD_INPUT_PROPS } from "@/core/inputProps";
import { useSignIn } from "./useSignIn";

const formSchema = codeRequestSchema.extend({ password: passwordSchema });

interface PasswordFormProps {
  defaultEmail: string;
  onUseCode(email: string): void;
}

export function PasswordForm({ defaultEmail, onUseCode }: PasswordFormProps): ReactNode {
  const signIn = useSignIn();
  const { control, handleSubmit, getValues, setFocus } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: defaultEmail, password: "" },
  });
  const submitForm = handleSubmit(credentials => {
    if (!signIn.isPending) signIn.mutate(credentials);
  });
  return (
    <>
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        label="E-mail"
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("password")}
      />
      <FormTextField
        {...PASSWORD_INPUT_PROPS}
        control={control}
        name="password"
        label="Password"
        hint="New here, or forgot it? Use a code, then set a password in Settings."
        enterKeyHint="go"
        onSubmitEditing={() => submitForm()}
        error={signIn.error ? getErrorMessage(signIn.error) : undefined}
      />
      <Button label="Sign in" loading={signIn.isPending} onPress={submitForm} />
      <Button variant="text" label="Use a code" onPress={() => onUseCode(getValues("email"))} />
    </>
  );
}

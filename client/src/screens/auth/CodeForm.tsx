import { zodResolver } from "@hookform/resolvers/zod";
import { signInCodeSchema } from "@trailmuster/contract/auth";
import { ApiError } from "@trailmuster/contract/errors";
import { type ReactNode, useEffect, useEffectEvent } from "react";
import { useForm, useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import * as z from "zod";
import { ResendCodeButton } from "@/components/account/ResendCodeButton";
import { Button } from "@/components/controls/Button";
import { FormTextField } from "@/components/forms/FormTextField";
import { getErrorMessage } from "@/core/errorMessage";
import { CODE_INPUT_PROPS } from "@/core/inputProps";
import { fontFamilies, spacing, typography } from "@/core/theme";
import type { PendingSignIn } from "./pendingSignIn";
import { useSignIn } from "./useSignIn";

const formSchema = z.object({ code: signInCodeSchema });

interface CodeFormProps {
  pending: PendingSignIn;
  onResent(): void;
  onChangeEmail(): void;
}

function describeError(error: Error): string {
  const isLimited = error instanceof ApiError && error.status === 429;
  return isLimited ? `${error.message} The link in the e-mail works now.` : getErrorMessage(error);
}

export function CodeForm({ pending, onResent, onChangeEmail }: CodeFormProps): ReactNode {
  const { email, path, sentAtMs, idempotencyKey } = pending;
  const signIn = useSignIn(idempotencyKey);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { code: "" },
  });
  const submitForm = handleSubmit(({ code }) => {
    if (!signIn.isPending) signIn.mutate({ email, code });
  });

  const completeCode = signInCodeSchema.safeParse(useWatch({ control, name: "code" })).data;
  const submitCompleteCode = useEffectEvent(submitForm);
  useEffect(() => {
    if (completeCode) submitCompleteCode();
  }, [completeCode]);

  return (
    <>
      <FormTextField
        {...CODE_INPUT_PROPS}
        control={control}
        name="code"
        label="Code"
        autoFocus
        hint="No e-mail? Check your spam folder."
        onSubmitEditing={() => submitForm()}
        error={signIn.error && completeCode ? describeError(signIn.error) : undefined}
        style={styles.code}
      />
      <Button label="Sign in" loading={signIn.isPending} onPress={submitForm} />
      <ResendCodeButton request={{ email, path }} sentAtMs={sentAtMs} onResent={onResent} />
      <Button
        variant="text"
        label="Use a different e-mail"
        onPress={onChangeEmail}
        style={styles.lastAction}
      />
    </>
  );
}

const styles = StyleSheet.create({
  code: {
    fontFamily: fontFamilies.semibold,
    fontSize: typography.title.fontSize,
    letterSpacing: spacing.sm,
    textAlign: "center",
  },
  lastAction: { marginTop: -spacing.lg },
});

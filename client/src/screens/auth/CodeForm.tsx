import { signInCodeSchema } from "@trailmuster/contract/auth";
import { ApiError } from "@trailmuster/contract/errors";
import { type ReactNode, useEffect, useEffectEvent } from "react";
import { StyleSheet } from "react-native";
import { ResendCodeButton } from "@/components/account/ResendCodeButton";
import { Button } from "@/components/controls/Button";
import { TextField } from "@/components/forms/TextField";
import { getErrorMessage } from "@/core/errorMessage";
import { CODE_INPUT_PROPS } from "@/core/inputProps";
import { fontFamilies, spacing, typography } from "@/core/theme";
import type { PendingSignIn } from "./pendingSignIn";
import { useField } from "./useField";
import { useSignIn } from "./useSignIn";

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
  const code = useField(signInCodeSchema);

  function submitForm(): void {
    code.showError();
    if (code.value && !signIn.isPending) signIn.mutate({ email, code: code.value });
  }

  const submitCompleteCode = useEffectEvent(submitForm);
  useEffect(() => {
    if (code.value) submitCompleteCode();
  }, [code.value]);

  return (
    <>
      <TextField
        {...CODE_INPUT_PROPS}
        {...code.inputProps}
        label="Code"
        autoFocus
        hint="No e-mail? Check your spam folder."
        onSubmitEditing={submitForm}
        error={signIn.error && code.value ? describeError(signIn.error) : code.error}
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

import { zodResolver } from "@hookform/resolvers/zod";
import { ApiError } from "@trailmuster/contract/errors";
import { type ReactNode, useEffect } from "react";
import { useForm } from "react-hook-form";
import { StyleSheet } from "react-native";
import { Button } from "@/components/controls/Button";
import { FormTextField } from "@/components/forms/FormTextField";
import { Card } from "@/components/layout/Card";
import { Text } from "@/components/text/Text";
import { getErrorMessage } from "@/core/errorMessage";
import { sizes, typography } from "@/core/theme";
import { findGroupLink } from "../groupLink/linkPaths";
import { inviteCodeFormSchema } from "./inviteForms";

const HTTP_GONE = 410;

interface InviteCodeFormProps {
  /** The code that `request` is for, or "". */
  submittedCode: string;
  request: { isFetching: boolean; error: Error | null };
  onSubmit(code: string): void;
  onSubmitGroupLink(token: string): void;
}

export function InviteCodeForm({
  submittedCode,
  request,
  onSubmit,
  onSubmitGroupLink,
}: InviteCodeFormProps): ReactNode {
  const { control, getValues, handleSubmit, formState, reset, trigger } = useForm({
    resolver: zodResolver(inviteCodeFormSchema),
    values: { code: submittedCode },
  });
  // Validates a code that came from a link, which may have been truncated.
  useEffect(() => {
    if (submittedCode) trigger();
  }, [submittedCode, trigger]);

  const submitCode = handleSubmit(({ code }) => {
    reset({ code });
    onSubmit(code);
  });

  function submitInput(): void {
    const groupLink = findGroupLink(getValues("code"));
    if (groupLink) onSubmitGroupLink(groupLink.token);
    else submitCode();
  }

  const error = formState.isDirty || request.isFetching ? null : request.error;
  const isInviteGone = error instanceof ApiError && error.status === HTTP_GONE;
  return (
    <Card padded style={styles.card}>
      <Text role="heading" aria-level={2} variant="title">
        {isInviteGone ? "You'll need a new invite" : "Got an invite?"}
      </Text>
      <Text variant="small" color="quiet">
        {isInviteGone
          ? "Ask someone on the trip to send you another, then enter it here."
          : "Enter the code that your friend sent, or paste their link."}
      </Text>
      <FormTextField
        control={control}
        name="code"
        label="Invite code"
        error={error ? getErrorMessage(error) : undefined}
        autoFocus={submittedCode === ""}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submitInput}
        style={styles.input}
      />
      <Button label="Continue" loading={request.isFetching} onPress={submitInput} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { width: "100%", maxWidth: sizes.formWidth, alignSelf: "center" },
  input: { fontSize: typography.title.fontSize, letterSpacing: 2 },
});

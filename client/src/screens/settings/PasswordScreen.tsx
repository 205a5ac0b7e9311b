import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { MIN_PASSWORD_LENGTH } from "@trailmuster/contract/auth";
import { ApiError } from "@trailmuster/contract/errors";
import { type ReactNode, useEffect, useState } from "react";
import { useForm } from "react-hook-form";
import { StyleSheet } from "react-native";
import { ResendCodeButton } from "@/components/account/ResendCodeButton";
import { Button } from "@/components/controls/Button";
import { FieldError } from "@/components/forms/FieldError";
import { FormTextField } from "@/components/forms/FormTextField";
import { UnsavedChangesGuard } from "@/components/forms/UnsavedChangesGuard";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { Text } from "@/components/text/Text";
import { getErrorMessage } from "@/core/errorMessage";
import { CODE_INPUT_PROPS, PASSWORD_INPUT_PROPS } from "@/core/inputProps";
import type { ScreenProps } from "@/core/routes";
import { spacing } from "@/core/theme";
import { useApi } from "@/hooks/useApi";
import { useProfileMutation } from "@/hooks/useProfileMutation";
import { useProfile } from "@/hooks/useSession";
import { useToast } from "@/hooks/useToast";
import { requestCode, setPassword } from "@/services/api/auth";
import { type CredentialName, createPasswordFormSchema } from "./passwordFormSchema";

export function PasswordScreen({ navigation }: ScreenProps<"Password">): ReactNode {
  const api = useApi();
  const showToast = useToast();
  const { email, hasPassword } = useProfile();
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const [codeSentAtMs, setCodeSentAtMs] = useState(0);
  const markCodeSent = (): void => setCodeSentAtMs(Date.now());
  const codeRequest = useMutation({
    mutationFn: () => requestCode(api, { email }),
    onSuccess: markCodeSent,
  });
  const save = useProfileMutation(setPassword);
  const selectedCredential: CredentialName = codeRequest.isSuccess ? "code" : "currentPassword";
  const credentialName = hasPassword ? selectedCredential : null;

  const { control, handleSubmit, formState, setError, setFocus } = useForm({
    resolver: zodResolver(createPasswordFormSchema(credentialName)),
    defaultValues: { currentPassword: "", code: "", password: "" },
  });

  function showSaveError(error: Error): void {
    const isWrongCredential = error instanceof ApiError && error.status === 403;
    const fieldName = isWrongCredential && credentialName ? credentialName : "password";
    setError(fieldName, { message: getErrorMessage(error) });
  }

  const submitForm = handleSubmit(change => {
    if (!save.isPending) save.mutate(change, { onError: showSaveError });
  });

  useEffect(() => {
    if (!save.isSuccess) return;
    showToast({ message: "Password saved" });
    navigation.goBack();
  }, [save.isSuccess, navigation, showToast]);

  return (
    <Screen>
      <ScreenHeader title="Password" />
      <ScrollContent>
        <Text color="quiet">
          {hasPassword
            ? "Changing your password signs you out on your other devices."
            : `Sign in as ${email} without waiting for a code. Codes keep working too.`}
        </Text>
        {credentialName === "currentPassword" && (
          <>
            <FormTextField
              {...PASSWORD_INPUT_PROPS}
              control={control}
              name="currentPassword"
              label="Current password"
              enterKeyHint="next"
              submitBehavior="submit"
              onSubmitEditing={() => setFocus("password")}
            />
            <Button
              variant="text"
              compact
              label="Forgot it? Send me a code"
              loading={codeRequest.isPending}
              onPress={codeRequest.mutate}
              style={styles.fieldAction}
            />
            <FieldError message={codeRequest.error && getErrorMessage(codeRequest.error)} />
          </>
        )}
        {credentialName === "code" && (
          <FormTextField
            {...CODE_INPUT_PROPS}
            control={control}
            name="code"
            label="Code"
            autoFocus
            hint={`We sent a six-digit code to ${email}.`}
            onSubmitEditing={() => setFocus("password")}
          />
        )}
        <FormTextField
          {...PASSWORD_INPUT_PROPS}
          control={control}
          name="password"
          label="New password"
          hint={`At least ${MIN_PASSWORD_LENGTH} characters. A few unrelated words work well.`}
          autoComplete="new-password"
          secureTextEntry={!isPasswordVisible}
          enterKeyHint="done"
          onSubmitEditing={() => submitForm()}
        />
        <Button
          variant="text"
          compact
          label={isPasswordVisible ? "Hide password" : "Show password"}
          onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          style={styles.fieldAction}
        />
        <Button label="Save password" loading={save.isPending} onPress={submitForm} />
        {credentialName === "code" && (
          <ResendCodeButton request={{ email }} sentAtMs={codeSentAtMs} onResent={markCodeSent} />
        )}
      </ScrollContent>
      <UnsavedChangesGuard isDirty={formState.isDirty && !save.isSuccess} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fieldAction: { alignSelf: "flex-start", marginTop: -spacing.sm, marginLeft: -spacing.md },
});

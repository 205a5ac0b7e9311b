import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/controls/Button";
import { FieldError } from "@/components/forms/FieldError";
import { getErrorMessage } from "@/core/errorMessage";
import { spacing } from "@/core/theme";
import { useApi } from "@/hooks/useApi";
import { useSync } from "@/hooks/useSync";
import { useToast } from "@/hooks/useToast";
import { answerInvite } from "@/services/api/invites";

interface InviteAnswerProps {
  code: string;
  onJoin(tripId: string): void;
  onDecline(): void;
}

/** Join and Decline. The callbacks run even if the answer unmounted it, unless the user left the screen. */
export function InviteAnswer({ code, onJoin, onDecline }: InviteAnswerProps): ReactNode {
  const api = useApi();
  const sync = useSync();
  const navigation = useNavigation();
  const showToast = useToast();
  const joinRequest = useMutation({
    mutationFn: () => answerInvite(api, code, "accept"),
    async onSuccess({ tripId }) {
      await sync.refreshTrip(tripId);
      if (navigation.isFocused()) onJoin(tripId);
    },
  });
  const declineRequest = useMutation({
    mutationFn: () => answerInvite(api, code, "decline"),
    onSuccess() {
      showToast({ message: "Invite declined. A new one will let you join." });
      if (navigation.isFocused()) onDecline();
    },
  });
  const isAnswering = joinRequest.isPending || declineRequest.isPending;
  const error = isAnswering ? null : (joinRequest.error ?? declineRequest.error);
  const buttonProps = { disabled: isAnswering, style: styles.button };

  return (
    <>
      <FieldError message={error && getErrorMessage(error)} />
      <View style={styles.buttons}>
        <Button
          {...buttonProps}
          label="Join"
          loading={joinRequest.isPending}
          onPress={joinRequest.mutate}
        />
        <Button
          {...buttonProps}
          variant="outlined"
          label="Decline"
          loading={declineRequest.isPending}
          onPress={declineRequest.mutate}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  button: { flexGrow: 1, minWidth: "45%" },
});

import type { UseMutationResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/controls/Button";
import { sizes } from "@/core/theme";

interface OlderMessagesHeaderProps {
  hasOlderMessages: boolean;
  request: UseMutationResult<void, Error, void>;
}

/** Keeps its height when empty, because FlashList does not compensate for a header's resize. */
export function OlderMessagesHeader({
  hasOlderMessages,
  request,
}: OlderMessagesHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      {hasOlderMessages && (
        <Button
          variant="text"
          compact
          label={request.isError ? "Older messages need signal. Retry" : "Load older messages"}
          loading={request.isPending}
          onPress={request.mutate}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ header: { minHeight: sizes.control } });

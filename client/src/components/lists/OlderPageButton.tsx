import type { UseMutationResult } from "@tanstack/react-query";
import type { PagedKindName } from "@trailmuster/contract/kinds";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { sizes } from "@/core/theme";
import { Button } from "../controls/Button";

const LABELS = {
  messages: { idle: "Load older messages", error: "Older messages need a connection. Retry" },
  activity: { idle: "Load older activity", error: "Older activity needs a connection. Retry" },
} as const;

interface OlderPageButtonProps {
  name: PagedKindName;
  hasOlder: boolean;
  request: UseMutationResult<void, Error, void>;
}

/** Keeps its height when empty, because FlashList does not compensate for a header's resize. */
export function OlderPageButton({ name, hasOlder, request }: OlderPageButtonProps): ReactNode {
  return (
    <View style={styles.container}>
      {hasOlder && (
        <Button
          variant="text"
          compact
          label={request.isError ? LABELS[name].error : LABELS[name].idle}
          loading={request.isPending}
          onPress={request.mutate}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { minHeight: sizes.control } });

import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";
import { useSync } from "./useSync";
import { useTheme } from "./useTheme";

/** Returns a list's pull-to-refresh control, which refreshes all saved data. */
export function useRefreshControl(): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const { mutate, isPending } = useMutation({ mutationFn: useSync().refresh });
  return (
    <RefreshControl
      refreshing={isPending}
      onRefresh={() => mutate()}
      tintColor={colors.quiet}
      colors={[colors.accent]}
      progressBackgroundColor={colors.card}
    />
  );
}

import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";
import { useSync } from "./useSync";
import { useTheme } from "./useTheme";

/** Returns a list's pull-to-refresh control, which by default refreshes all saved data. */
export function useRefreshControl(
  refresh?: () => Promise<unknown>,
): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const sync = useSync();
  const { mutate, isPending } = useMutation({ mutationFn: () => (refresh ?? sync.refresh)() });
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

import { queryOptions, useQuery, useQueryClient } from "@tanstack/react-query";
import { SECOND_MS } from "@trailmuster/contract/durations";
import { reloadAppAsync } from "expo";
import { type ComponentType, type ReactNode, useEffect } from "react";
import { Button } from "@/components/controls/Button";
import { EmptyState } from "@/components/feedback/EmptyState";
import { SkeletonList } from "@/components/feedback/Skeleton";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { useSession } from "@/hooks/useSession";

type DeferredScreens = typeof import("./deferredScreens");

const screensQuery = queryOptions({
  queryKey: ["deferredScreens"],
  queryFn: (): Promise<DeferredScreens> => import("./deferredScreens"),
  staleTime: "static",
  gcTime: Number.POSITIVE_INFINITY,
  // Expo gives this name to a failed download. Any other error is a defect, for the error boundary.
  retry: (_failureCount, error) => error.name === "AsyncRequireError",
  retryDelay: 3 * SECOND_MS,
  throwOnError: true,
});

/** Loads the deferred bundle once the first screen has rendered, so that no tap waits for it. */
export function usePrefetchDeferredScreens(): void {
  const queryClient = useQueryClient();
  const { status } = useSession();
  useEffect(() => {
    if (status !== "loading") queryClient.prefetchQuery(screensQuery);
  }, [queryClient, status]);
}

// Offers a reload, because no retry succeeds after a new release has replaced the bundle.
function DownloadFailure(): ReactNode {
  return (
    <EmptyState
      landscape="canyon"
      title="This screen hasn't downloaded"
      message="It will open once you're back online. If you already are, reload the app."
    >
      <Button variant="outlined" label="Reload" onPress={reloadAppAsync} />
    </EmptyState>
  );
}

/** Unlike React.lazy, the result retries a failed download and never suspends, which costs 300 ms. */
export function deferScreen(name: keyof DeferredScreens): ComponentType<object> {
  return function DeferredScreen(props) {
    const { data: screens, failureCount } = useQuery(screensQuery);
    if (screens) {
      const Component = screens[name] as ComponentType<object>;
      return <Component {...props} />;
    }
    return (
      <Screen>
        <ScrollContent>{failureCount > 0 ? <DownloadFailure /> : <SkeletonList />}</ScrollContent>
      </Screen>
    );
  };
}

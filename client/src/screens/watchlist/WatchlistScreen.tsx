import { useNavigation } from "@react-navigation/native";
import { findCurrentWindow } from "@trailmuster/contract/lottery";
import { sortWatchlist, type WatchItem } from "@trailmuster/contract/watch";
import type { ReactNode } from "react";
import { Button } from "@/components/controls/Button";
import { EmptyState } from "@/components/feedback/EmptyState";
import { PermissionBanner } from "@/components/feedback/PermissionBanner";
import { SkeletonList } from "@/components/feedback/Skeleton";
import { SyncBanner } from "@/components/feedback/SyncBanner";
import { Screen } from "@/components/layout/Screen";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { TabHeader } from "@/components/layout/TabHeader";
import { useNow } from "@/hooks/useNow";
import { useRefreshControl } from "@/hooks/useRefreshControl";
import { useWatchlist } from "@/hooks/useSavedPermits";
import { AlertsButton } from "../alerts/AlertsButton";
import { WatchSection } from "./WatchSection";

// A watchlist that was built on another device has not prompted on this one.
const NOTIFICATION_OFFER = "Get a notification on this device when a lottery opens.";

function WatchlistContent(): ReactNode {
  const navigation = useNavigation();
  const { items, isLoading } = useWatchlist();
  const nowMs = useNow();
  if (isLoading) return <SkeletonList />;
  if (items.length === 0) {
    return (
      <EmptyState
        landscape="canyon"
        title="Watch a permit to get alerts."
        message="We'll tell you when its lottery opens, and remind you before it closes."
      >
        <Button
          label="Find a permit"
          onPress={() => navigation.navigate("Home", { screen: "Permits" })}
        />
      </EmptyState>
    );
  }

  const sortedItems = sortWatchlist(items, nowMs);
  const hasWindow = ({ permit }: WatchItem): boolean =>
    findCurrentWindow(permit.windows ?? [], nowMs) !== undefined;
  return (
    <>
      <WatchSection title="Lotteries" items={sortedItems.filter(hasWindow)} />
      <WatchSection title="No dates yet" items={sortedItems.filter(item => !hasWindow(item))} />
    </>
  );
}

export function WatchlistScreen(): ReactNode {
  const refreshControl = useRefreshControl();
  const hasWatches = useWatchlist().items.length > 0;
  return (
    <Screen isTab>
      <TabHeader title="Watchlist">
        <AlertsButton />
      </TabHeader>
      <SyncBanner />
      <ScrollContent refreshControl={refreshControl}>
        <PermissionBanner offer={hasWatches ? NOTIFICATION_OFFER : undefined} />
        <WatchlistContent />
      </ScrollContent>
    </Screen>
  );
}

import type { ReactNode } from "react";
import { Button } from "@/components/controls/Button";
import { EmptyState } from "@/components/feedback/EmptyState";
import { PermissionBanner } from "@/components/feedback/PermissionBanner";
import { SkeletonList } from "@/components/feedback/Skeleton";
import { SyncBanner } from "@/components/feedback/SyncBanner";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { useAlerts } from "@/hooks/useAlerts";
import { useRefreshControl } from "@/hooks/useRefreshControl";
import { AlertList } from "./AlertList";

function AlertsContent(): ReactNode {
  const { inbox, isLoading, refetch } = useAlerts();
  if (isLoading) return <SkeletonList />;
  if (!inbox) {
    return (
      <EmptyState
        landscape="canyon"
        title="Couldn't load your alerts"
        message="Check your connection and try again."
      >
        <Button label="Retry" onPress={refetch} />
      </EmptyState>
    );
  }
  if (inbox.items.length + inbox.notices.length === 0) {
    return (
      <EmptyState
        landscape="alpine"
        title="No alerts yet"
        message="News from your trips will be listed here, with openings, deadlines and results for your permits."
      />
    );
  }
  return <AlertList inbox={inbox} />;
}

export function AlertsScreen(): ReactNode {
  const { refetch } = useAlerts();
  const refreshControl = useRefreshControl(() => refetch());
  return (
    <Screen>
      <ScreenHeader title="Alerts" />
      <SyncBanner />
      <ScrollContent refreshControl={refreshControl}>
        <PermissionBanner offer="Get a notification on this device when there is news." />
        <AlertsContent />
      </ScrollContent>
    </Screen>
  );
}

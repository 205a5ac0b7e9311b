import type { ReactNode } from "react";
import { Button } from "@/components/controls/Button";
import { EmptyState } from "@/components/feedback/EmptyState";
import { SkeletonList } from "@/components/feedback/Skeleton";
import { SyncBanner } from "@/components/feedback/SyncBanner";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { useAlerts } from "@/hooks/useAlerts";
import { useRefreshControl } from "@/hooks/useRefreshControl";
import { AlertList } from "./AlertList";

function AlertsContent(): ReactNode {
  const { alerts, isLoading, refetch } = useAlerts();
  if (isLoading) return <SkeletonList />;
  if (!alerts) {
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
  if (alerts.length === 0) {
    return (
      <EmptyState
        landscape="alpine"
        title="No alerts yet"
        message="Openings, deadlines and results for your permits will be listed here."
      />
    );
  }
  return <AlertList alerts={alerts} />;
}

export function AlertsScreen(): ReactNode {
  const { refetch } = useAlerts();
  const refreshControl = useRefreshControl(() => refetch());
  return (
    <Screen>
      <ScreenHeader title="Alerts" />
      <SyncBanner />
      <ScrollContent refreshControl={refreshControl}>
        <AlertsContent />
      </ScrollContent>
    </Screen>
  );
}

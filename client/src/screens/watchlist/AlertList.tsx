import type { Alert } from "@trailmuster/contract/alerts";
import { type ReactNode, useEffect, useState } from "react";
import { CardList } from "@/components/layout/Card";
import { useNow } from "@/hooks/useNow";
import { AlertRow } from "./AlertRow";
import { isUnseen, useSeenAlerts } from "./useSeenAlerts";

/** Showing the list marks it as seen. Its new rows keep their badge until the screen closes. */
export function AlertList({ alerts }: { alerts: Alert[] }): ReactNode {
  const nowMs = useNow();
  const { seenAt, markSeen } = useSeenAlerts();
  const [initialSeenAt, setInitialSeenAt] = useState(seenAt);
  const isLoaded = initialSeenAt !== undefined;
  if (!isLoaded && seenAt !== undefined) setInitialSeenAt(seenAt);

  const newestCreatedAt = alerts[0]?.createdAt;
  useEffect(() => {
    if (isLoaded && newestCreatedAt) markSeen(newestCreatedAt);
  }, [isLoaded, newestCreatedAt, markSeen]);

  return (
    <CardList>
      {alerts.map(alert => (
        <AlertRow
          key={alert.id}
          alert={alert}
          isNew={isUnseen(alert, initialSeenAt)}
          nowMs={nowMs}
        />
      ))}
    </CardList>
  );
}

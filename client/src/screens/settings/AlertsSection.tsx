import type { ReactNode } from "react";
import { match } from "ts-pattern";
import { Switch } from "@/components/controls/Switch";
import { PendingMark } from "@/components/feedback/PendingMark";
import { CardList } from "@/components/layout/Card";
import { Section } from "@/components/layout/Section";
import { ListRow } from "@/components/lists/ListRow";
import { useNotificationPermission } from "@/hooks/useNotificationPermission";
import { usePreference } from "./usePreference";

function NotificationRow(): ReactNode {
  const { status, request, openSettings } = useNotificationPermission();
  const rowProps = match(status)
    .with("loading", () => ({}))
    .with("granted", () => ({
      subtitle: "Allowed on this device",
      badge: { label: "On", tint: "green" } as const,
    }))
    .with("undetermined", () => ({
      subtitle: "Allow them on this device",
      badge: { label: "Off" },
      onPress: request,
    }))
    .with("denied", () => ({
      subtitle: "Allow them in your device's settings",
      badge: { label: "Blocked", tint: "amber" } as const,
      onPress: openSettings,
    }))
    .with("unsupported", () => ({ subtitle: "Not available in this browser" }))
    .exhaustive();
  return <ListRow title="Notifications" {...rowProps} />;
}

export function AlertsSection(): ReactNode {
  const { value, isPending, setValue } = usePreference("emailAlerts");
  return (
    <Section title="Permit alerts">
      <CardList>
        <NotificationRow />
        <ListRow
          title="E-mail alerts"
          subtitle="Lottery openings, deadlines and results"
          control={<Switch label="E-mail alerts" checked={value} onChange={setValue} />}
        >
          {isPending && <PendingMark />}
        </ListRow>
      </CardList>
    </Section>
  );
}

import type { ReactNode } from "react";
import { NotificationPermissionRow } from "@/components/account/NotificationPermissionRow";
import { TripMailRow } from "@/components/account/TripMailRow";
import { Switch } from "@/components/controls/Switch";
import { PendingMark } from "@/components/feedback/PendingMark";
import { CardList } from "@/components/layout/Card";
import { Section } from "@/components/layout/Section";
import { ListRow } from "@/components/lists/ListRow";
import { usePreference } from "@/hooks/usePreference";
import { useProfile } from "@/hooks/useSession";
import { useSync } from "@/hooks/useSync";

export function AlertsSection(): ReactNode {
  const { value, isPending } = usePreference("emailAlerts");
  const { emailTripNews } = useProfile();
  const { submit } = useSync();
  // `emailTripNews` is sent too, because until it is set it follows `emailAlerts`.
  const setEmailAlerts = (emailAlerts: boolean): unknown =>
    submit({ type: "preferences.edit", patch: { emailAlerts, emailTripNews } });
  return (
    <Section title="Alerts">
      <CardList>
        <NotificationPermissionRow />
        <TripMailRow />
        <ListRow
          title="E-mail lottery alerts"
          subtitle="Lottery openings, deadlines and results"
          control={
            <Switch label="E-mail lottery alerts" checked={value} onChange={setEmailAlerts} />
          }
        >
          {isPending && <PendingMark />}
        </ListRow>
      </CardList>
    </Section>
  );
}

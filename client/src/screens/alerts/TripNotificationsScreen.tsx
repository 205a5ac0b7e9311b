import { NOTIFICATION_LEVELS, type NotificationLevel } from "@trailmuster/contract/notices";
import type { ReactNode } from "react";
import { NotificationPermissionRow } from "@/components/account/NotificationPermissionRow";
import { TripMailRow } from "@/components/account/TripMailRow";
import { SegmentedControl } from "@/components/controls/SegmentedControl";
import { PendingMark } from "@/components/feedback/PendingMark";
import { SyncBanner } from "@/components/feedback/SyncBanner";
import { Card, CardList } from "@/components/layout/Card";
import { Screen } from "@/components/layout/Screen";
import { ScreenHeader } from "@/components/layout/ScreenHeader";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { Section } from "@/components/layout/Section";
import { TripGate } from "@/components/layout/TripGate";
import { Text } from "@/components/text/Text";
import type { ScreenProps } from "@/core/routes";
import { useProfile } from "@/hooks/useSession";
import { useOutbox, useSync } from "@/hooks/useSync";
import { LEVEL_SUBJECT_ID } from "@/sync/kinds/preferences";
import { listSubjectIds } from "@/sync/outbox/submission";

const LEVEL_TEXTS: Record<NotificationLevel, { label: string; description: string }> = {
  all: {
    label: "All",
    description:
      "Everything important, plus one catch-up of the messages you missed and what was given or charged to you. You get no second catch-up until you open the trip or a day passes.",
  },
  important: {
    label: "Important only",
    description:
      "New dates or a new location, a lottery win, becoming the organizer, mentions, replies to you, and reminders of what you have to pack or do.",
  },
  off: {
    label: "Off",
    description:
      "No e-mail and no notifications. If the trip is deleted or you are removed, that is still listed in Alerts.",
  },
};

const LEVEL_OPTIONS = NOTIFICATION_LEVELS.map(value => ({
  value,
  label: LEVEL_TEXTS[value].label,
}));

function LevelSection({ tripId }: { tripId: string }): ReactNode {
  const level = useProfile().notificationLevels[tripId] ?? "all";
  const { submit } = useSync();
  const { waiting } = useOutbox();
  return (
    <Section title="What you hear about this trip">
      <Card padded>
        <SegmentedControl
          label="Notifications for this trip"
          options={LEVEL_OPTIONS}
          value={level}
          onChange={newLevel => {
            if (newLevel !== level) submit({ type: "notifications.set", tripId, level: newLevel });
          }}
        />
        <Text variant="small" aria-live="polite">
          {LEVEL_TEXTS[level].description}
        </Text>
        <Text variant="caption" color="quiet">
          The crew can't see your choice.
        </Text>
        {listSubjectIds(waiting, tripId).includes(LEVEL_SUBJECT_ID) && <PendingMark />}
      </Card>
    </Section>
  );
}

export function TripNotificationsScreen({ route }: ScreenProps<"TripNotifications">): ReactNode {
  const { tripId } = route.params;
  return (
    <TripGate tripId={tripId} title="Notifications">
      {({ trip }) => (
        <Screen>
          <ScreenHeader title="Notifications" subtitle={trip.name} />
          <SyncBanner />
          <ScrollContent>
            <LevelSection tripId={tripId} />
            <Section title="How you hear about all your trips">
              <CardList>
                <NotificationPermissionRow />
                <TripMailRow />
              </CardList>
            </Section>
          </ScrollContent>
        </Screen>
      )}
    </TripGate>
  );
}

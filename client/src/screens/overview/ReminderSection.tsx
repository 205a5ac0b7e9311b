import packingIcon from "@iconify-icons/mdi/bag-personal-outline";
import pollIcon from "@iconify-icons/mdi/calendar-question";
import carIcon from "@iconify-icons/mdi/car-outline";
import taskIcon from "@iconify-icons/mdi/clipboard-list-outline";
import boatIcon from "@iconify-icons/mdi/kayaking";
import costsIcon from "@iconify-icons/mdi/receipt-text-outline";
import ticketIcon from "@iconify-icons/mdi/ticket-confirmation-outline";
import type { ReactNode } from "react";
import { IconTile } from "@/components/images/IconTile";
import { CardList } from "@/components/layout/Card";
import { Section } from "@/components/layout/Section";
import { ListRow } from "@/components/lists/ListRow";
import type { IconData } from "@/core/iconData";
import type { Reminder } from "./reminders";
import { useOpenDestination } from "./useOpenDestination";

const ICONS: Record<Reminder["kind"], IconData> = {
  permit: ticketIcon,
  result: ticketIcon,
  datePoll: pollIcon,
  task: taskIcon,
  car: carIcon,
  boat: boatIcon,
  packing: packingIcon,
  balance: costsIcon,
};

interface ReminderSectionProps {
  tripId: string;
  reminders: readonly Reminder[];
}

export function ReminderSection({ tripId, reminders }: ReminderSectionProps): ReactNode {
  const openDestination = useOpenDestination(tripId);
  if (reminders.length === 0) return null;
  return (
    <Section title="For you">
      <CardList>
        {reminders.map(({ kind, id = kind, title, subtitle, isUrgent, destination }) => (
          <ListRow
            key={id}
            leading={<IconTile icon={ICONS[kind]} tint={isUrgent ? "amber" : "neutral"} />}
            title={title}
            subtitle={subtitle}
            onPress={() => openDestination(destination)}
          />
        ))}
      </CardList>
    </Section>
  );
}

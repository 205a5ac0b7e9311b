import type { LotteryWindow } from "@trailmuster/contract/lottery";
import type { TripPermit } from "@trailmuster/contract/tripPermits";
import { type ReactNode, useState } from "react";
import { Button } from "@/components/Button";
import { Card, CardList } from "@/components/Card";
import { PendingMark } from "@/components/PendingMark";
import { Section } from "@/components/Section";
import { Text } from "@/components/Text";
import type { CrewEntry } from "@/core/crewEntries";
import { EntryForm } from "./EntryForm";
import { EntryRow } from "./EntryRow";

interface OwnEntrySectionProps extends CrewEntry {
  link: TripPermit;
  windows: readonly LotteryWindow[];
  isPending: boolean;
}

export function OwnEntrySection({
  member,
  entry,
  link,
  windows,
  isPending,
}: OwnEntrySectionProps): ReactNode {
  const [isEditing, setIsEditing] = useState(false);

  function renderContent(): ReactNode {
    if (isEditing)
      return <EntryForm link={link} entry={entry} onClose={() => setIsEditing(false)} />;
    if (!entry) {
      return (
        <Card padded>
          <Text variant="small" color="quiet">
            If you applied, record it here. The crew will see it, and you'll get an alert when
            results are out.
          </Text>
          <Button label="Add my entry" onPress={() => setIsEditing(true)} />
        </Card>
      );
    }
    return (
      <>
        <CardList>
          <EntryRow member={member} entry={entry} windows={windows} />
        </CardList>
        <Button variant="outlined" label="Update my entry" onPress={() => setIsEditing(true)} />
      </>
    );
  }

  return (
    <Section title="Your entry">
      {renderContent()}
      {entry && isPending && <PendingMark />}
    </Section>
  );
}

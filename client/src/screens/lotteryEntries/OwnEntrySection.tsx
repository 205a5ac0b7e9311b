import type { LotteryWindow } from "@trailmuster/contract/lottery";
import type { TripPermit } from "@trailmuster/contract/tripPermits";
import { type ReactNode, useState } from "react";
import { Button } from "@/components/controls/Button";
import { PendingMark } from "@/components/feedback/PendingMark";
import { Card, CardList } from "@/components/layout/Card";
import { Section } from "@/components/layout/Section";
import { Text } from "@/components/text/Text";
import type { Applicant } from "@/core/applicants";
import { EntryForm } from "./EntryForm";
import { EntryRow } from "./EntryRow";

interface OwnEntrySectionProps extends Applicant {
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

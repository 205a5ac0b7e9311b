import guestIcon from "@iconify-icons/mdi/account-multiple-plus-outline";
import nobodyIcon from "@iconify-icons/mdi/note-text-outline";
import { guestFieldsSchema } from "@trailmuster/contract/members";
import { formatCount } from "@trailmuster/contract/pluralize";
import { type ReactNode, useState } from "react";
import { Dialog } from "@/components/dialogs/Dialog";
import { CardList } from "@/components/layout/Card";
import { Section } from "@/components/layout/Section";
import { ActionList } from "@/components/lists/ActionList";
import { ListRow } from "@/components/lists/ListRow";
import { Text } from "@/components/text/Text";
import { joinDetails } from "@/core/joinDetails";
import { AssigneeList } from "../AssigneeList";
import type { GearScope } from "../useGearScope";
import type { Bringer, BringerChoice } from "./bringers";

// A wrongly chosen column can name a different person in each of 1,000 rows.
const PAGE_SIZE = 20;

interface BringersSectionProps {
  scope: GearScope;
  bringers: Bringer[];
  onChoose(bringer: Bringer, choice: BringerChoice): void;
}

function describeChoice(
  { choice, matchedId }: Bringer,
  { actor, assignees, getName }: GearScope,
): string {
  if (choice.type === "member") {
    return `Assigned to ${choice.memberId === actor.memberId ? "you" : getName(choice.memberId)}`;
  }
  if (choice.type === "guest") return "Joins as your guest";
  return matchedId && !assignees.some(({ id }) => id === matchedId)
    ? `Left for ${getName(matchedId)} to claim, with the name in the note`
    : "Unclaimed, with the name in the note";
}

export function BringersSection({ scope, bringers, onChoose }: BringersSectionProps): ReactNode {
  const [openBringer, setOpenBringer] = useState<Bringer>();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const showMore = { label: "Show more", onPress: () => setVisibleCount(visibleCount + PAGE_SIZE) };
  const closeDialog = (): void => setOpenBringer(undefined);

  function saveChoice(choice: BringerChoice): void {
    if (openBringer) onChoose(openBringer, choice);
    closeDialog();
  }

  return (
    <Section
      title="People in this list"
      action={bringers.length > visibleCount ? showMore : undefined}
    >
      <CardList>
        {bringers.slice(0, visibleCount).map(bringer => (
          <ListRow
            key={bringer.key}
            title={bringer.name}
            subtitle={joinDetails([
              formatCount(bringer.itemCount, "item"),
              describeChoice(bringer, scope),
            ])}
            badge={
              !bringer.matchedId && bringer.choice.type === "nobody"
                ? { label: "Choose", tint: "amber" }
                : undefined
            }
            onPress={() => setOpenBringer(bringer)}
          />
        ))}
      </CardList>
      {openBringer && (
        <Dialog
          title={`Who is “${openBringer.name}”?`}
          dismissLabel="Cancel"
          onDismiss={closeDialog}
        >
          <AssigneeList
            scope={scope}
            onChoose={memberId => saveChoice({ type: "member", memberId })}
          />
          {scope.assignees.length < scope.crew.length && (
            <Text variant="small" color="quiet">
              Only the organizer can assign gear to the rest of the crew.
            </Text>
          )}
          <ActionList
            actions={[
              guestFieldsSchema.shape.displayName.safeParse(openBringer.name).success && {
                label: "Add as my guest",
                icon: guestIcon,
                onPress: () => saveChoice({ type: "guest" }),
              },
              {
                label: "Nobody on this trip",
                icon: nobodyIcon,
                onPress: () => saveChoice({ type: "nobody" }),
              },
            ]}
          />
        </Dialog>
      )}
    </Section>
  );
}

import { canActFor, getGoingMembers } from "@trailmuster/contract/members";
import type { Task } from "@trailmuster/contract/tasks";
import type { ReactNode } from "react";
import { Checkbox } from "@/components/controls/Checkbox";
import { Avatar } from "@/components/images/Avatar";
import { CardList } from "@/components/layout/Card";
import { Section } from "@/components/layout/Section";
import { ListRow } from "@/components/lists/ListRow";
import { getMemberNames, sortOwnFirst } from "@/core/members";
import { useSync } from "@/hooks/useSync";
import type { TripView } from "@/sync/views";

/** Who has done an Everyone task. A host ticks for their guests here. */
export function TaskProgress({ task, view }: { task: Task; view: TripView }): ReactNode {
  const { submit } = useSync();
  const { id: taskId, tripId } = task;
  const names = getMemberNames(view.members);
  return (
    <Section title="Who has done it">
      <CardList>
        {sortOwnFirst(getGoingMembers(view.members), view.actor.memberId).map(member => {
          const { id: memberId } = member;
          const name = names.get(memberId) ?? member.displayName;
          const isDone = task.doneBy.includes(memberId);
          return (
            <ListRow
              key={memberId}
              title={name}
              subtitle={isDone ? "Done" : "Not yet"}
              leading={<Avatar person={member} />}
              control={
                canActFor(view.actor, memberId) && (
                  <Checkbox
                    label={`Done by ${name}`}
                    checked={isDone}
                    onChange={done =>
                      submit({ type: "task.edit", tripId, taskId, patch: { done, memberId } })
                    }
                  />
                )
              }
            />
          );
        })}
      </CardList>
    </Section>
  );
}

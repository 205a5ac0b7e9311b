import { formatTotalWeight } from "@trailmuster/contract/weight";
import type { ReactNode } from "react";
import { Avatar } from "@/components/images/Avatar";
import { CardList } from "@/components/layout/Card";
import { ListRow } from "@/components/lists/ListRow";
import { joinDetails } from "@/core/joinDetails";
import { useTripField } from "@/hooks/useTrips";
import { listUnweighed, sumWeightByAssignee } from "./gearWeight";
import { formatUnweighed } from "./itemLabels";
import type { GearScope } from "./useGearScope";

interface AssigneeListProps {
  scope: GearScope;
  onChoose(memberId: string): void;
}

/** Lists the members that the actor may assign gear to, with what each already carries. */
export function AssigneeList({ scope, onChoose }: AssigneeListProps): ReactNode {
  const gear = useTripField(scope.tripId, "gear") ?? [];
  const gramsByAssignee = sumWeightByAssignee(gear);
  const unweighed = listUnweighed(gear);
  return (
    <CardList>
      {scope.assignees.map(member => {
        const grams = gramsByAssignee.get(member.id) ?? 0;
        return (
          <ListRow
            key={member.id}
            title={scope.getName(member.id)}
            subtitle={joinDetails([
              grams > 0 && `Carries ${formatTotalWeight(grams, scope.unitSystem)}`,
              formatUnweighed(unweighed.filter(item => item.assigneeId === member.id).length),
            ])}
            leading={<Avatar person={member} />}
            trailing={null}
            onPress={() => onChoose(member.id)}
          />
        );
      })}
    </CardList>
  );
}

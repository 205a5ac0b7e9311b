import breakfastIcon from "@iconify-icons/mdi/coffee-outline";
import otherIcon from "@iconify-icons/mdi/flag-outline";
import lunchIcon from "@iconify-icons/mdi/food-apple-outline";
import dinnerIcon from "@iconify-icons/mdi/silverware-fork-knife";
import campIcon from "@iconify-icons/mdi/tent";
import { useNavigation } from "@react-navigation/native";
import { isMeal, PLAN_ITEM_KIND_LABELS, type PlanItem } from "@trailmuster/contract/planItems";
import { memo, type ReactNode } from "react";
import { AvatarStack } from "@/components/images/Avatar";
import { IconTile } from "@/components/images/IconTile";
import { CardSegment } from "@/components/layout/Card";
import { formatClockTime } from "@/core/clockTime";
import { useRowRecord } from "@/hooks/useRowRecord";
import { useSync } from "@/hooks/useSync";
import { PlanRow } from "../PlanRow";
import { findMembers, formatCrew } from "../planMembers";
import type { PlanScope } from "../usePlanScope";

const ICONS = {
  camp: campIcon,
  breakfast: breakfastIcon,
  lunch: lunchIcon,
  dinner: dinnerIcon,
  other: otherIcon,
};

interface PlanItemRowProps {
  scope: PlanScope;
  item: PlanItem;
  isFirst: boolean;
  isLast: boolean;
  isPending: boolean;
}

export const PlanItemRow = memo(function PlanItemRow({
  scope,
  item: listedItem,
  isPending,
  ...segmentProps
}: PlanItemRowProps): ReactNode {
  const [item, changeItem] = useRowRecord("planItems", listedItem);
  const { id: itemId, tripId, title, kind, time } = item;
  const navigation = useNavigation();
  const { submit } = useSync();
  const people = findMembers(scope.members, item.memberIds);
  const needsCook = isMeal(item) && people.length === 0;
  const kindLabel = PLAN_ITEM_KIND_LABELS[kind];

  function offerToCook(): void {
    const { memberId } = scope.actor;
    changeItem(() =>
      submit({ type: "planItem.assign", tripId, itemId, memberId, isAssigned: true }),
    );
  }

  return (
    <CardSegment role="group" aria-label={title} {...segmentProps}>
      <PlanRow
        title={title}
        details={[
          isMeal(item) && title !== kindLabel && kindLabel,
          time && formatClockTime(time),
          needsCook && "Nobody yet",
          formatCrew(people, scope),
          item.note,
        ]}
        isPending={isPending}
        leading={<IconTile icon={ICONS[kind]} tint={isMeal(item) ? "amber" : "neutral"} />}
        trailing={people.length > 0 && <AvatarStack people={people} maxCount={2} />}
        offer={needsCook && { label: "I'll cook", onPress: offerToCook }}
        onOpen={() => navigation.navigate("PlanItemEditor", { tripId, itemId })}
      />
    </CardSegment>
  );
});

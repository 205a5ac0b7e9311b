import { useNavigation } from "@react-navigation/native";
import { getLocalDate } from "@trailmuster/contract/dates";
import type { Trip } from "@trailmuster/contract/trips";
import { memo, type ReactElement, type ReactNode, useMemo } from "react";
import { Button } from "@/components/controls/Button";
import { EmptyState } from "@/components/feedback/EmptyState";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { useNow } from "@/hooks/useNow";
import { useTripField } from "@/hooks/useTrips";
import { PlanHeading } from "../PlanHeading";
import { PlanList } from "../PlanList";
import type { PlanScope } from "../usePlanScope";
import { buildDayRows, type DayRow, formatDayTitle, formatFoodNeeds } from "./dayRows";
import { FoodNeeds } from "./FoodNeeds";
import { PlanItemRow } from "./PlanItemRow";

const getRowKey = (row: DayRow): string => row.key;
const getRowType = (row: DayRow): string => row.type;

interface DayHeadingProps {
  trip: Trip;
  date: string;
  today: string;
}

const DayHeading = memo(function DayHeading({ trip, date, today }: DayHeadingProps): ReactNode {
  const navigation = useNavigation();
  const title = formatDayTitle(trip, date, today);
  return (
    <PlanHeading
      title={title}
      isHighlighted={date === today && !trip.datesTentative}
      action={{
        label: "Add",
        "aria-label": `Add to ${title}`,
        onPress: () => navigation.navigate("PlanItemEditor", { tripId: trip.id, date }),
      }}
    />
  );
});

function DaysEmptyState({ tripId, date }: { tripId: string; date: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <ScrollContent>
      <EmptyState
        title="Nothing planned yet"
        message="Say where you camp and who cooks, day by day."
      >
        <Button
          label="Add a camp or meal"
          onPress={() => navigation.navigate("PlanItemEditor", { tripId, date })}
        />
      </EmptyState>
    </ScrollContent>
  );
}

export const DayList = memo(function DayList({ scope }: { scope: PlanScope }): ReactNode {
  const { trip, members } = scope;
  const items = useTripField(trip.id, "planItems");
  const pendingIds = useTripField(trip.id, "pendingIds");
  const today = getLocalDate(useNow());
  const foodNeeds = useMemo(() => formatFoodNeeds(members), [members]);
  const rows = useMemo(
    () => buildDayRows(trip, items ?? [], { today, hasFoodNeeds: foodNeeds !== "" }),
    [trip, items, today, foodNeeds],
  );
  const todayIndex = trip.datesTentative ? -1 : rows.findIndex(row => row.key === today);
  if (!items?.length) {
    return <DaysEmptyState tripId={trip.id} date={todayIndex < 0 ? trip.startDate : today} />;
  }

  function renderRow(row: DayRow): ReactElement {
    if (row.type === "heading") return <DayHeading trip={trip} date={row.date} today={today} />;
    if (row.type === "foodNeeds") return <FoodNeeds text={foodNeeds} />;
    return (
      <PlanItemRow
        scope={scope}
        item={row.item}
        isFirst={row.isFirst}
        isLast={row.isLast}
        isPending={pendingIds?.has(row.key) ?? false}
      />
    );
  }

  return (
    <PlanList
      // An app that stayed open overnight scrolls to the new day.
      key={today}
      rows={rows}
      renderRow={renderRow}
      getRowKey={getRowKey}
      getRowType={getRowType}
      initialScrollIndex={todayIndex > 0 ? todayIndex : undefined}
    />
  );
});

import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SegmentedControl } from "@/components/controls/SegmentedControl";
import type { PlanSection } from "@/core/routes";
import { centeredColumn, spacing } from "@/core/theme";
import { DayList } from "./days/DayList";
import { RideList } from "./rides/RideList";
import { TaskList } from "./tasks/TaskList";
import { usePlanScope } from "./usePlanScope";

const SECTIONS = [
  { value: "days", label: "Days", List: DayList },
  { value: "tasks", label: "To-do", List: TaskList },
  { value: "rides", label: "Rides", List: RideList },
] as const;

interface PlanTabProps {
  tripId: string;
  /** Comes from a link, so any other value opens Days. */
  section: PlanSection | undefined;
  onChangeSection(section: PlanSection): void;
}

export function PlanTab({ tripId, section, onChangeSection }: PlanTabProps): ReactNode {
  const scope = usePlanScope(tripId);
  const { value, List } = SECTIONS.find(option => option.value === section) ?? SECTIONS[0];
  return (
    <View style={styles.tab}>
      <View style={styles.sections}>
        <SegmentedControl
          label="Plan"
          options={SECTIONS}
          value={value}
          onChange={onChangeSection}
        />
      </View>
      {scope && <List scope={scope} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1 },
  sections: {
    ...centeredColumn,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
});

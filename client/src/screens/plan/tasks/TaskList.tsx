import plusIcon from "@iconify-icons/mdi/plus";
import { useNavigation } from "@react-navigation/native";
import { getLocalDate } from "@trailmuster/contract/dates";
import type { Task } from "@trailmuster/contract/tasks";
import { memo, type ReactNode } from "react";
import { Button } from "@/components/controls/Button";
import { ActionBar } from "@/components/layout/ActionBar";
import { Text } from "@/components/text/Text";
import { useNow } from "@/hooks/useNow";
import { useTripField } from "@/hooks/useTrips";
import { PlanHeading } from "../PlanHeading";
import { PlanList } from "../PlanList";
import type { PlanScope } from "../usePlanScope";
import { StarterTasks } from "./StarterTasks";
import { TaskRow } from "./TaskRow";
import { formatTaskSummary } from "./taskText";

const getTaskKey = (task: Task): string => task.id;

export const TaskList = memo(function TaskList({ scope }: { scope: PlanScope }): ReactNode {
  const tripId = scope.trip.id;
  const navigation = useNavigation();
  const tasks = useTripField(tripId, "tasks") ?? [];
  const pendingIds = useTripField(tripId, "pendingIds");
  const today = getLocalDate(useNow());
  return (
    <>
      <PlanList
        rows={tasks}
        getRowKey={getTaskKey}
        renderRow={(task, index) => (
          <TaskRow
            scope={scope}
            task={task}
            today={today}
            isFirst={index === 0}
            isLast={index === tasks.length - 1}
            isPending={pendingIds?.has(task.id) ?? false}
          />
        )}
        ListHeaderComponent={
          <PlanHeading
            title={tasks.length > 0 ? formatTaskSummary(tasks, scope) : "No tasks yet"}
          />
        }
        ListEmptyComponent={<Text>List what has to happen before you go, and who does it.</Text>}
        ListFooterComponent={<StarterTasks trip={scope.trip} tasks={tasks} />}
      />
      <ActionBar>
        <Button
          label="Add task"
          icon={plusIcon}
          onPress={() => navigation.navigate("TaskEditor", { tripId })}
        />
      </ActionBar>
    </>
  );
});

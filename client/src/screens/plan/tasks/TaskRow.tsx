import { useNavigation } from "@react-navigation/native";
import { isOverdue, isTaskFinished, type Task, type TaskPatch } from "@trailmuster/contract/tasks";
import { memo, type ReactNode } from "react";
import { Checkbox } from "@/components/controls/Checkbox";
import { Avatar } from "@/components/images/Avatar";
import { CardSegment } from "@/components/layout/Card";
import { Text } from "@/components/text/Text";
import { useRowRecord } from "@/hooks/useRowRecord";
import { useSync } from "@/hooks/useSync";
import { PlanRow } from "../PlanRow";
import type { PlanScope } from "../usePlanScope";
import { formatDueDate, formatOwner } from "./taskText";

interface TaskRowProps {
  scope: PlanScope;
  task: Task;
  today: string;
  isFirst: boolean;
  isLast: boolean;
  isPending: boolean;
}

export const TaskRow = memo(function TaskRow({
  scope,
  task: listedTask,
  today,
  isPending,
  ...segmentProps
}: TaskRowProps): ReactNode {
  const [task, changeTask] = useRowRecord("tasks", listedTask);
  const { id: taskId, tripId, title, everyone, dueDate } = task;
  const { memberId } = scope.actor;
  const navigation = useNavigation();
  const { submit } = useSync();
  const assignee = scope.members.find(({ id }) => id === task.assigneeId);
  const isFinished = isTaskFinished(task, scope.goingIds);
  const dueText = !isFinished && dueDate !== null && formatDueDate(dueDate, today);
  const isLate = !isFinished && isOverdue(task, today);
  const needsOwner = !everyone && !assignee && !isFinished;

  function editTask(patch: TaskPatch): void {
    changeTask(() => submit({ type: "task.edit", tripId, taskId, patch }));
  }

  return (
    <CardSegment role="group" aria-label={title} {...segmentProps}>
      <PlanRow
        title={title}
        details={[formatOwner(task, scope), !isLate && dueText]}
        isDone={isFinished}
        isPending={isPending}
        control={
          <Checkbox
            label={`Done: ${title}`}
            checked={everyone ? task.doneBy.includes(memberId) : task.done}
            onChange={done => editTask(everyone ? { done, memberId } : { done })}
          />
        }
        trailing={assignee && <Avatar person={assignee} size={28} />}
        offer={
          needsOwner && { label: "I'll do it", onPress: () => editTask({ assigneeId: memberId }) }
        }
        onOpen={() => navigation.navigate("TaskEditor", { tripId, taskId })}
      >
        {isLate && (
          <Text variant="caption" weight="medium" color="error">
            {dueText}
          </Text>
        )}
      </PlanRow>
    </CardSegment>
  );
});

import { formatCount } from "@trailmuster/contract/pluralize";
import { isTitleListed, newTaskSchema, type Task } from "@trailmuster/contract/tasks";
import type { Trip } from "@trailmuster/contract/trips";
import { randomUUID } from "expo-crypto";
import type { ReactNode } from "react";
import { Button } from "@/components/controls/Button";
import { Card } from "@/components/layout/Card";
import { Text } from "@/components/text/Text";
import { useSync } from "@/hooks/useSync";
import { useToast } from "@/hooks/useToast";
import { PlanHeading } from "../PlanHeading";
import { STARTER_TASKS } from "./starterTaskLists";

/** Offers the starter tasks of the trip's type, until any of them is on the list. */
export function StarterTasks({ trip, tasks }: { trip: Trip; tasks: readonly Task[] }): ReactNode {
  const { submit } = useSync();
  const showToast = useToast();
  const suggestions = STARTER_TASKS[trip.type];
  if (suggestions.some(({ title }) => isTitleListed(tasks, title))) return null;

  async function addSuggestions(): Promise<void> {
    const tripId = trip.id;
    const newTasks = suggestions.map(suggestion =>
      newTaskSchema.parse({ ...suggestion, id: randomUUID(), skipIfListed: true }),
    );
    // A held deletion goes first, or the server would skip the task as listed and then delete it.
    const receipts = await Promise.all(
      newTasks.map(task => submit({ type: "task.add", tripId, task }, { endsHolds: true })),
    );
    if (receipts.includes(null)) return;
    function removeTasks(): void {
      for (const [index, { id: taskId }] of newTasks.entries()) {
        if (!receipts[index]?.undo()) submit({ type: "task.delete", tripId, taskId });
      }
    }
    showToast({
      message: `Added ${formatCount(newTasks.length, "task")}`,
      action: { label: "Undo", onPress: removeTasks },
    });
  }

  return (
    <>
      <PlanHeading title="Suggested for this trip" />
      <Card padded>
        {suggestions.map(({ title }) => (
          <Text key={title} color="quiet">
            {title}
          </Text>
        ))}
        <Button
          variant="outlined"
          compact
          label={`Add these ${formatCount(suggestions.length, "task")}`}
          onPress={addSuggestions}
        />
      </Card>
    </>
  );
}

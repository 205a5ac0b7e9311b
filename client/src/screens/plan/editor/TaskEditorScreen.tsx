import { zodResolver } from "@hookform/resolvers/zod";
import alertIcon from "@iconify-icons/mdi/alert-outline";
import { addSeenText } from "@trailmuster/contract/seenText";
import { TASK_TEXT_LABELS, type TaskFields, taskFieldsSchema } from "@trailmuster/contract/tasks";
import type { ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { Platform } from "react-native";
import { OptionalDateField } from "@/components/calendar/OptionalDateField";
import { Banner } from "@/components/feedback/Banner";
import { FormTextField } from "@/components/forms/FormTextField";
import { TripGate } from "@/components/layout/TripGate";
import { pickChangedFields } from "@/core/changedFields";
import type { RootStackParams, ScreenProps } from "@/core/routes";
import type { Change } from "@/sync/changes";
import type { TripView } from "@/sync/views";
import { OwnerField } from "./OwnerField";
import { RecordForm } from "./RecordForm";
import { TaskProgress } from "./TaskProgress";
import { useRecordEditor } from "./useRecordEditor";

const NEW_TASK_FIELDS: TaskFields = { title: "", assigneeId: null, everyone: false, dueDate: null };

type TaskFormProps = RootStackParams["TaskEditor"] & { view: TripView };

function TaskForm({ view, tripId, taskId }: TaskFormProps): ReactNode {
  const editor = useRecordEditor(view, view.tasks, taskId);
  const { original, current } = editor;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(taskFieldsSchema),
    defaultValues: original ?? NEW_TASK_FIELDS,
  });
  const { field: assigneeField } = useController({ control, name: "assigneeId" });
  const { field: everyoneField } = useController({ control, name: "everyone" });
  const { field: dueDateField } = useController({ control, name: "dueDate" });
  const hasTicks = current !== undefined && (current.done || current.doneBy.length > 0);

  function buildChanges(fields: TaskFields): Change[] {
    if (!original || !current)
      return [{ type: "task.add", tripId, task: { ...fields, id: editor.newId } }];
    const patch = addSeenText(TASK_TEXT_LABELS, original, pickChangedFields(original, fields));
    if (Object.keys(patch).length === 0) return [];
    return [{ type: "task.edit", tripId, taskId: original.id, patch }];
  }
  const saveTask = handleSubmit(fields => editor.saveChanges(() => buildChanges(fields)));

  return (
    <RecordForm
      editor={editor}
      title={original ? "Edit task" : "Add task"}
      isDirty={formState.isDirty}
      onSave={saveTask}
      onDelete={
        current &&
        (() =>
          editor.deleteRecord({ type: "task.delete", tripId, taskId: current.id }, current.title))
      }
    >
      <FormTextField
        control={control}
        name="title"
        label="What needs doing"
        autoFocus={!original}
        enterKeyHint="done"
        // On a phone, Done only closes the keyboard, which covers the fields that remain.
        onSubmitEditing={Platform.select({ web: () => saveTask() })}
      />
      <OwnerField
        members={view.members}
        assigneeId={assigneeField.value}
        everyone={everyoneField.value}
        onChange={({ assigneeId, everyone }) => {
          assigneeField.onChange(assigneeId);
          everyoneField.onChange(everyone);
        }}
      />
      {hasTicks && everyoneField.value !== original?.everyone && (
        <Banner icon={alertIcon} message="With this change, the task starts again as not done." />
      )}
      <OptionalDateField
        label="Due date (optional)"
        hint="Whoever hasn't done it gets one reminder, the day before."
        value={dueDateField.value}
        onChange={dueDateField.onChange}
      />
      {current?.everyone && <TaskProgress task={current} view={view} />}
    </RecordForm>
  );
}

export function TaskEditorScreen({ route: { params } }: ScreenProps<"TaskEditor">): ReactNode {
  return (
    <TripGate key={params.taskId} tripId={params.tripId} title="Task">
      {view => <TaskForm {...params} view={view} />}
    </TripGate>
  );
}

import { zodResolver } from "@hookform/resolvers/zod";
import {
  isMeal,
  PLAN_ITEM_KIND_LABELS,
  PLAN_ITEM_KINDS,
  type PlanItemKind,
} from "@trailmuster/contract/planItems";
import { calendarDateSchema } from "@trailmuster/contract/primitives";
import { type ReactNode, useState } from "react";
import { useController, useForm } from "react-hook-form";
import { SegmentedControl } from "@/components/controls/SegmentedControl";
import { DateField } from "@/components/forms/DateField";
import { FieldPair } from "@/components/forms/FormScreen";
import { FormTextField } from "@/components/forms/FormTextField";
import { TimeField } from "@/components/forms/TimeField";
import { TripGate } from "@/components/layout/TripGate";
import type { RootStackParams, ScreenProps } from "@/core/routes";
import type { TripView } from "@/sync/views";
import { formatFoodNeeds } from "../days/dayRows";
import { FoodNeeds } from "../days/FoodNeeds";
import { MembersField } from "./MembersField";
import {
  buildNewItemValues,
  buildPlanItemChanges,
  planItemFormSchema,
  toPlanItemFormValues,
} from "./planItemForm";
import { RecordForm } from "./RecordForm";
import { useRecordEditor } from "./useRecordEditor";

const KIND_OPTIONS = PLAN_ITEM_KINDS.map(value => ({ value, label: PLAN_ITEM_KIND_LABELS[value] }));

function getTitleLabel(kind: PlanItemKind): string {
  if (kind === "camp") return "Where you camp";
  return kind === "other" ? "What happens" : "Dish (optional)";
}

type PlanItemFormProps = RootStackParams["PlanItemEditor"] & { view: TripView };

function PlanItemForm({ view, tripId, itemId, date }: PlanItemFormProps): ReactNode {
  const editor = useRecordEditor(view, view.planItems, itemId);
  const { original, current } = editor;
  const [openedTrip] = useState(view.trip);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(planItemFormSchema),
    defaultValues: original
      ? toPlanItemFormValues(original)
      : buildNewItemValues(
          view.planItems,
          calendarDateSchema.catch(view.trip.startDate).parse(date),
        ),
  });
  const { field: kindField } = useController({ control, name: "kind" });
  const { field: dateField } = useController({ control, name: "date" });
  const { field: membersField } = useController({ control, name: "memberIds" });
  const kind = kindField.value;
  const foodNeeds = isMeal({ kind }) ? formatFoodNeeds(view.members) : "";
  const saveItem = handleSubmit(fields =>
    editor.saveChanges(() => buildPlanItemChanges(openedTrip, editor, fields)),
  );

  return (
    <RecordForm
      editor={editor}
      title={original ? "Edit the plan" : "Add to the plan"}
      isDirty={formState.isDirty}
      onSave={saveItem}
      onDelete={
        current &&
        (() =>
          editor.deleteRecord(
            { type: "planItem.delete", tripId, itemId: current.id },
            current.title,
          ))
      }
    >
      <SegmentedControl
        label="Kind"
        options={KIND_OPTIONS}
        value={kind}
        onChange={kindField.onChange}
      />
      <FormTextField
        control={control}
        name="title"
        label={getTitleLabel(kind)}
        enterKeyHint="done"
      />
      <FieldPair>
        <DateField
          label="Day"
          value={dateField.value}
          error={formState.errors.date?.message}
          onChange={dateField.onChange}
        />
        <TimeField control={control} name="time" label="Time (optional)" />
      </FieldPair>
      <FormTextField control={control} name="note" label="Note (optional)" multiline />
      {foodNeeds !== "" && <FoodNeeds text={foodNeeds} isStandalone />}
      {(kind !== "camp" || membersField.value.length > 0) && (
        <MembersField
          label={isMeal({ kind }) ? "Cooks" : "Who leads it"}
          members={view.members}
          value={membersField.value}
          onChange={membersField.onChange}
        />
      )}
    </RecordForm>
  );
}

export function PlanItemEditorScreen({
  route: { params },
}: ScreenProps<"PlanItemEditor">): ReactNode {
  return (
    <TripGate key={params.itemId} tripId={params.tripId} title="Plan">
      {view => <PlanItemForm {...params} view={view} />}
    </TripGate>
  );
}

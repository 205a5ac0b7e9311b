import { zodResolver } from "@hookform/resolvers/zod";
import alertIcon from "@iconify-icons/mdi/alert-outline";
import { COUNT_LIMITS } from "@trailmuster/contract/limits";
import { VEHICLE_KINDS } from "@trailmuster/contract/vehicles";
import type { ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { SegmentedControl } from "@/components/controls/SegmentedControl";
import { Stepper } from "@/components/controls/Stepper";
import { Banner } from "@/components/feedback/Banner";
import { FormTextField } from "@/components/forms/FormTextField";
import { MemberField } from "@/components/forms/MemberField";
import { Card } from "@/components/layout/Card";
import { TripGate } from "@/components/layout/TripGate";
import { ListRow } from "@/components/lists/ListRow";
import { getJoinedMembers, getMemberNames } from "@/core/members";
import type { RootStackParams, ScreenProps } from "@/core/routes";
import type { TripView } from "@/sync/views";
import { VEHICLE_KIND_DETAILS } from "../rides/vehicleKinds";
import { RecordForm } from "./RecordForm";
import { useRecordEditor } from "./useRecordEditor";
import {
  buildNewVehicleValues,
  buildVehicleChanges,
  describeSeatLoss,
  getDefaultName,
  vehicleFormSchema,
} from "./vehicleForm";

const KIND_OPTIONS = VEHICLE_KINDS.map(value => ({
  value,
  label: VEHICLE_KIND_DETAILS[value].label,
}));

type VehicleFormProps = RootStackParams["VehicleEditor"] & { view: TripView };

function VehicleForm({ view, tripId, vehicleId, kind: initialKind }: VehicleFormProps): ReactNode {
  const editor = useRecordEditor(view, view.vehicles, vehicleId);
  const { original, current } = editor;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(vehicleFormSchema),
    defaultValues: original ?? buildNewVehicleValues(view, initialKind === "boat" ? "boat" : "car"),
  });
  const { field: kindField } = useController({ control, name: "kind" });
  const { field: driverField } = useController({ control, name: "driverId" });
  const { field: seatsField } = useController({ control, name: "seats" });
  const values = { kind: kindField.value, driverId: driverField.value, seats: seatsField.value };
  const { driverLabel, plateLabel, notePlaceholder } = VEHICLE_KIND_DETAILS[values.kind];
  const seatLoss = describeSeatLoss(view, editor, values);

  return (
    <RecordForm
      editor={editor}
      title={original ? `Edit ${values.kind}` : `Add a ${values.kind}`}
      isDirty={formState.isDirty}
      onSave={handleSubmit(fields =>
        editor.saveChanges(() => buildVehicleChanges(view, editor, fields)),
      )}
      onDelete={
        current &&
        (() =>
          editor.deleteRecord(
            { type: "vehicle.delete", tripId, vehicleId: current.id },
            current.name,
          ))
      }
    >
      {!original && (
        <SegmentedControl
          label="Kind"
          options={KIND_OPTIONS}
          value={values.kind}
          onChange={kindField.onChange}
        />
      )}
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder={getDefaultName(view, values)}
        enterKeyHint="done"
      />
      <MemberField
        label={driverLabel}
        members={getJoinedMembers(view.members)}
        names={getMemberNames(view.members)}
        value={values.driverId}
        error={formState.errors.driverId?.message}
        onChange={driverField.onChange}
      />
      <Card>
        <ListRow
          title="Seats"
          subtitle={`Including the ${driverLabel.toLowerCase()}'s`}
          control={
            <Stepper
              label="seats"
              value={values.seats}
              min={1}
              max={COUNT_LIMITS.seatsPerVehicle}
              onChange={seatsField.onChange}
            />
          }
        />
      </Card>
      {seatLoss && <Banner icon={alertIcon} message={seatLoss} />}
      <FormTextField
        control={control}
        name="plate"
        label={plateLabel}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <FormTextField
        control={control}
        name="note"
        label="Note (optional)"
        placeholder={notePlaceholder}
        multiline
      />
    </RecordForm>
  );
}

export function VehicleEditorScreen({
  route: { params },
}: ScreenProps<"VehicleEditor">): ReactNode {
  return (
    <TripGate key={params.vehicleId} tripId={params.tripId} title="Rides">
      {view => <VehicleForm {...params} view={view} />}
    </TripGate>
  );
}

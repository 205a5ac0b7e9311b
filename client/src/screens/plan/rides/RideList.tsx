import { useNavigation } from "@react-navigation/native";
import { findOccupiedVehicle, type VehicleKind } from "@trailmuster/contract/vehicles";
import { memo, type ReactElement, type ReactNode, useState } from "react";
import { Button, type ButtonProps } from "@/components/controls/Button";
import { EmptyState } from "@/components/feedback/EmptyState";
import { ScrollContent } from "@/components/layout/ScrollContent";
import { useTripField } from "@/hooks/useTrips";
import { PlanHeading } from "../PlanHeading";
import { PlanList } from "../PlanList";
import type { PlanScope } from "../usePlanScope";
import { buildRideRows, type RideRow } from "./rideRows";
import { FreeSeatDialog, RiderDialog, type SeatSelection } from "./SeatDialog";
import { UnseatedCard } from "./UnseatedCard";
import { VehicleCard } from "./VehicleCard";
import { VEHICLE_KIND_DETAILS } from "./vehicleKinds";

const getRowKey = (row: RideRow): string => row.key;
const getRowType = (row: RideRow): string => row.type;

export const RideList = memo(function RideList({ scope }: { scope: PlanScope }): ReactNode {
  const { trip, actor } = scope;
  const navigation = useNavigation();
  const vehicles = useTripField(trip.id, "vehicles") ?? [];
  const pendingIds = useTripField(trip.id, "pendingIds");
  const [selection, setSelection] = useState<SeatSelection>();

  function buildAddAction(kind: VehicleKind): ButtonProps {
    const onPress = (): void => navigation.navigate("VehicleEditor", { tripId: trip.id, kind });
    return { label: `Add a ${kind}`, onPress };
  }

  function renderRow(row: RideRow): ReactElement {
    if (row.type === "unseated")
      return <UnseatedCard scope={scope} kind={row.kind} people={row.people} />;
    if (row.type === "heading") {
      return (
        <PlanHeading
          title={VEHICLE_KIND_DETAILS[row.kind].heading}
          action={buildAddAction(row.kind)}
        />
      );
    }
    return (
      <VehicleCard
        scope={scope}
        vehicle={row.vehicle}
        ownVehicle={findOccupiedVehicle(vehicles, row.vehicle.kind, actor.memberId)}
        isPending={pendingIds?.has(row.key) ?? false}
        onSelectSeat={setSelection}
      />
    );
  }

  function renderDialog({ vehicleId, riderId }: SeatSelection): ReactNode {
    const vehicle = vehicles.find(({ id }) => id === vehicleId);
    if (!vehicle) return null;
    const props = { scope, vehicles, vehicle, onDismiss: () => setSelection(undefined) };
    return riderId ? <RiderDialog {...props} riderId={riderId} /> : <FreeSeatDialog {...props} />;
  }

  if (vehicles.length === 0) {
    return (
      <ScrollContent>
        <EmptyState
          title="No rides yet"
          message="Add your car, and others take a seat with one tap."
          landscape="canyon"
        >
          <Button {...buildAddAction("car")} />
          {trip.type === "rafting" && <Button variant="outlined" {...buildAddAction("boat")} />}
        </EmptyState>
      </ScrollContent>
    );
  }
  return (
    <>
      <PlanList
        rows={buildRideRows(vehicles, scope)}
        renderRow={renderRow}
        getRowKey={getRowKey}
        getRowType={getRowType}
      />
      {selection && renderDialog(selection)}
    </>
  );
});

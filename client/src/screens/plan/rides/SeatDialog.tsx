import { countFreeSeats, findOccupiedVehicle, type Vehicle } from "@trailmuster/contract/vehicles";
import type { ReactNode } from "react";
import { ChoiceDialog } from "@/components/dialogs/ChoiceDialog";
import { Dialog } from "@/components/dialogs/Dialog";
import { Avatar } from "@/components/images/Avatar";
import { Text } from "@/components/text/Text";
import { getJoinedMembers, getMemberNames } from "@/core/members";
import { useUndoableSubmit } from "@/hooks/useUndoableSubmit";
import type { PlanScope } from "../usePlanScope";
import { buildSeatChange, useSeatMember } from "./useSeatMember";

/** A rider's seat or, without `riderId`, a free one. */
export interface SeatSelection {
  vehicleId: string;
  riderId?: string;
}

interface SeatDialogProps {
  scope: PlanScope;
  vehicles: readonly Vehicle[];
  vehicle: Vehicle;
  onDismiss(): void;
}

/** Lists those without a seat, then the riders of other vehicles. */
export function FreeSeatDialog({
  scope: { members },
  vehicles,
  vehicle,
  onDismiss,
}: SeatDialogProps): ReactNode {
  const seatMember = useSeatMember();
  const names = getMemberNames(members);
  const findSeat = (memberId: string): Vehicle | undefined =>
    findOccupiedVehicle(vehicles, vehicle.kind, memberId);
  const options = getJoinedMembers(members)
    .map(member => ({ member, current: findSeat(member.id) }))
    .filter(({ member, current }) => current !== vehicle && current?.driverId !== member.id)
    .sort((a, b) => Number(Boolean(a.current)) - Number(Boolean(b.current)))
    .map(({ member, current }) => ({
      value: member.id,
      label: `${names.get(member.id)}${current ? `, now in ${current.name}` : ""}`,
      leading: <Avatar person={member} />,
    }));

  if (options.length === 0) {
    return (
      <Dialog title="Everyone has a seat" dismissLabel="Close" onDismiss={onDismiss}>
        <Text color="quiet">Whoever joins the trip later can take this one.</Text>
      </Dialog>
    );
  }
  return (
    <ChoiceDialog
      title={`Who rides in ${vehicle.name}?`}
      options={options}
      value={undefined}
      onSelect={memberId => seatMember(memberId, vehicle, findSeat(memberId))}
      onDismiss={onDismiss}
    />
  );
}

export function RiderDialog({
  scope,
  vehicles,
  vehicle,
  riderId,
  onDismiss,
}: SeatDialogProps & { riderId: string }): ReactNode {
  const seatMember = useSeatMember();
  const submitWithUndo = useUndoableSubmit();
  const possessive =
    riderId === scope.actor.memberId ? "your" : `${getMemberNames(scope.members).get(riderId)}'s`;
  const destinations = vehicles.filter(
    other => other === vehicle || (other.kind === vehicle.kind && countFreeSeats(other) > 0),
  );

  function moveRider(destinationId: string): void {
    const destination = destinations.find(({ id }) => id === destinationId);
    if (destination === vehicle) return;
    if (destination) seatMember(riderId, destination, vehicle);
    else submitWithUndo(buildSeatChange(riderId, vehicle, false), `Freed ${possessive} seat`);
  }

  return (
    <ChoiceDialog
      title={`Change ${possessive} seat`}
      options={[
        ...destinations.map(({ id, name }) => ({ value: id, label: name })),
        { value: "none", label: "No seat" },
      ]}
      value={vehicle.id}
      onSelect={moveRider}
      onDismiss={onDismiss}
    />
  );
}

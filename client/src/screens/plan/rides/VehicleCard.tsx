import { useNavigation } from "@react-navigation/native";
import { countFreeSeats, listOccupantIds, type Vehicle } from "@trailmuster/contract/vehicles";
import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Badge } from "@/components/feedback/Badge";
import { IconTile } from "@/components/images/IconTile";
import { Card } from "@/components/layout/Card";
import { getMemberNames } from "@/core/members";
import { spacing } from "@/core/theme";
import { ChipGroup, MemberChip } from "../MemberChip";
import { PlanRow } from "../PlanRow";
import { findMembers } from "../planMembers";
import type { PlanScope } from "../usePlanScope";
import type { SeatSelection } from "./SeatDialog";
import { useSeatMember } from "./useSeatMember";
import { VEHICLE_KIND_DETAILS } from "./vehicleKinds";

interface VehicleCardProps {
  scope: PlanScope;
  vehicle: Vehicle;
  /** The vehicle of this kind that the actor is in. */
  ownVehicle: Vehicle | undefined;
  isPending: boolean;
  onSelectSeat(selection: SeatSelection): void;
}

export const VehicleCard = memo(function VehicleCard({
  scope,
  vehicle,
  ownVehicle,
  isPending,
  onSelectSeat,
}: VehicleCardProps): ReactNode {
  const { id: vehicleId, tripId, name } = vehicle;
  const { memberId } = scope.actor;
  const { icon, driverLabel } = VEHICLE_KIND_DETAILS[vehicle.kind];
  const navigation = useNavigation();
  const seatMember = useSeatMember();
  const names = getMemberNames(scope.members);
  const freeSeatCount = countFreeSeats(vehicle);
  const canRide = freeSeatCount > 0 && ownVehicle !== vehicle && ownVehicle?.driverId !== memberId;
  const openEditor = (): void => navigation.navigate("VehicleEditor", { tripId, vehicleId });

  return (
    <Card role="group" aria-label={name} style={styles.card}>
      <PlanRow
        title={name}
        details={[vehicle.plate, vehicle.note]}
        isPending={isPending}
        leading={<IconTile icon={icon} />}
        trailing={freeSeatCount === 0 && <Badge label="Full" />}
        offer={
          canRide && {
            label: "Ride here",
            onPress: () => seatMember(memberId, vehicle, ownVehicle),
          }
        }
        onOpen={openEditor}
      />
      <ChipGroup style={styles.seats}>
        {findMembers(scope.members, listOccupantIds(vehicle)).map(member => {
          const isDriver = member.id === vehicle.driverId;
          const label = names.get(member.id) ?? member.displayName;
          return (
            <MemberChip
              key={member.id}
              member={member}
              label={isDriver ? `${label} · ${driverLabel.toLowerCase()}` : label}
              onPress={
                isDriver ? openEditor : () => onSelectSeat({ vehicleId, riderId: member.id })
              }
            />
          );
        })}
        {freeSeatCount > 0 && (
          <MemberChip
            label={`${freeSeatCount} free`}
            aria-label={`${freeSeatCount} free: give someone a seat`}
            onPress={() => onSelectSeat({ vehicleId })}
          />
        )}
      </ChipGroup>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm, paddingVertical: spacing.xs },
  seats: { paddingHorizontal: spacing.md },
});

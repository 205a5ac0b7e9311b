import type { Vehicle } from "@trailmuster/contract/vehicles";
import { useSync } from "@/hooks/useSync";
import { useToast } from "@/hooks/useToast";
import type { Change } from "@/sync/changes";

type SeatMember = (memberId: string, vehicle: Vehicle, previous?: Vehicle) => Promise<void>;

export function buildSeatChange(memberId: string, vehicle: Vehicle, isSeated: boolean): Change {
  return {
    type: "vehicle.seat",
    tripId: vehicle.tripId,
    vehicleId: vehicle.id,
    memberId,
    isSeated,
  };
}

/** A move from `previous` offers Undo. It is not held back, or the seat could go to someone else. */
export function useSeatMember(): SeatMember {
  const { submit } = useSync();
  const showToast = useToast();
  return async (memberId, vehicle, previous) => {
    const receipt = await submit(buildSeatChange(memberId, vehicle, true));
    if (!receipt || !previous) return;
    showToast({
      message: `Moved from ${previous.name} to ${vehicle.name}`,
      action: {
        label: "Undo",
        onPress: () => receipt.undo() || submit(buildSeatChange(memberId, previous, true)),
      },
    });
  };
}

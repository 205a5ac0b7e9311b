import type { Member } from "@trailmuster/contract/members";
import {
  listUnseatedMembers,
  VEHICLE_KINDS,
  type Vehicle,
  type VehicleKind,
} from "@trailmuster/contract/vehicles";
import type { PlanScope } from "../usePlanScope";

export type RideRow = { key: string } & (
  | { type: "unseated"; kind: VehicleKind; people: Member[] }
  | { type: "heading"; kind: VehicleKind }
  | { type: "vehicle"; vehicle: Vehicle }
);

/** Who has no seat comes first. Boats take room only on a river trip, or once there is one. */
export function buildRideRows(
  vehicles: readonly Vehicle[],
  { trip, members }: Pick<PlanScope, "trip" | "members">,
): RideRow[] {
  const rows: RideRow[] = [];
  for (const kind of VEHICLE_KINDS) {
    const people = listUnseatedMembers(vehicles, kind, members);
    if (people.length > 0) rows.push({ type: "unseated", key: `unseated/${kind}`, kind, people });
  }
  for (const kind of VEHICLE_KINDS) {
    const listed = vehicles.filter(vehicle => vehicle.kind === kind);
    if (kind === "boat" && listed.length === 0 && trip.type !== "rafting") continue;
    rows.push({ type: "heading", key: kind, kind });
    for (const vehicle of listed) rows.push({ type: "vehicle", key: vehicle.id, vehicle });
  }
  return rows;
}

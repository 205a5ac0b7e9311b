import type { Actor, Member } from "@trailmuster/contract/members";
import type { UnitSystem } from "@trailmuster/contract/profiles";
import { useMemo } from "react";
import { findActor, getJoinedMembers } from "@/core/members";
import { useProfile } from "@/hooks/useSession";
import { useTripField } from "@/hooks/useTrips";
import { type GearActions, useGearActions } from "./useGearActions";

/** What the parts of the Gear tab share. It is a prop because a context does not reach dialogs. */
export interface GearScope {
  tripId: string;
  actor: Actor;
  /** The joined members. */
  crew: Member[];
  unitSystem: UnitSystem;
  actions: GearActions;
}

/** The result keeps its identity when gear changes, so that memoized rows do not render again. */
export function useGearScope(tripId: string): GearScope {
  const { id: userId, unitSystem } = useProfile();
  const members = useTripField(tripId, "members");
  const actions = useGearActions(tripId);
  return useMemo(() => {
    const crew = getJoinedMembers(members ?? []);
    return { tripId, actor: findActor(crew, userId), crew, unitSystem, actions };
  }, [tripId, members, userId, unitSystem, actions]);
}

import {
  type Actor,
  getGoingMembers,
  isOwnerOrOrganizer,
  type Member,
} from "@trailmuster/contract/members";
import type { UnitSystem } from "@trailmuster/contract/profiles";
import { useMemo } from "react";
import { findActor, getJoinedMembers, getMemberNames, listOwnIds } from "@/core/members";
import { useProfile } from "@/hooks/useSession";
import { useTripField } from "@/hooks/useTrips";
import { type GearActions, useGearActions } from "./useGearActions";

/** What the parts of the Gear tab share. It is a prop because a context does not reach dialogs. */
export interface GearScope {
  tripId: string;
  actor: Actor;
  /** The joined members. */
  crew: Member[];
  /** The members that the actor may assign gear to, including themselves. */
  assignees: Member[];
  /** The actor and the guests that they host. */
  ownIds: string[];
  goingIds: string[];
  /** Returns a name that no other member has. */
  getName(memberId: string): string;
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
    const names = getMemberNames(members ?? []);
    const actor = findActor(crew, userId);
    return {
      tripId,
      actor,
      crew,
      assignees: crew.filter(({ id }) => isOwnerOrOrganizer(actor, id)),
      ownIds: listOwnIds(crew, actor.memberId),
      goingIds: getGoingMembers(crew).map(({ id }) => id),
      getName: memberId => names.get(memberId) ?? "",
      unitSystem,
      actions,
    };
  }, [tripId, members, userId, unitSystem, actions]);
}
